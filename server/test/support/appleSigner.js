import {generateKeyPairSync} from 'node:crypto';
import jsrsasign from 'jsrsasign';

const {KJUR} = jsrsasign;

// The extensions by which Apple's library recognises Apple's certificates.
const INTERMEDIATE_MARKER = {extname: '1.2.840.113635.100.6.2.1', extn: '0500'};
const LEAF_MARKER = {extname: '1.2.840.113635.100.6.11.1', extn: '0500'};
const AUTHORITY = {extname: 'basicConstraints', cA: true};

function createIdentity(name, extensions, issuer) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {name, privateKey, der: Buffer.from(certificate.tohex(), 'hex')};
}

/** Creates a certificate chain shaped like Apple's, and signs JWS with it. */
export function createAppleSigner() {
  const root = createIdentity('root', [AUTHORITY]);
  const intermediate = createIdentity(
    'intermediate',
    [AUTHORITY, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = createIdentity('leaf', [LEAF_MARKER], intermediate);
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({der}) => der.toString('base64')),
  };
  return {
    rootCertificate: root.der,
    privateKey: leaf.privateKey,
    sign: payload =>
      KJUR.jws.JWS.sign('ES256', header, payload, leaf.privateKey),
  };
}
