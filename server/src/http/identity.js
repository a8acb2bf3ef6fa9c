import {ipKeyGenerator} from 'express-rate-limit';
import {ApiError} from '../errors.js';
import {isUuid} from '../uuid.js';

/** Sets `request.clientAddress` to an IPv4 address or an IPv6 subnet. */
export function identifyAddress(request, response, next) {
  request.clientAddress = ipKeyGenerator(request.ip);
  next();
}

/** Sets `request.installId`. */
export function identifyInstall(request, response, next) {
  const installId = request.get('X-Install-Id');
  if (!isUuid(installId)) {
    throw new ApiError(
      'invalid_install_id',
      'The X-Install-Id header must hold a UUID',
    );
  }
  request.installId = installId.toLowerCase();
  next();
}
