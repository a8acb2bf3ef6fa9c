import {createHash, randomUUID} from 'node:crypto';
import {waitUntil} from './waitUntil.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function encodeBody(body) {
  if (body === undefined) {
    return {};
  }
  return Buffer.isBuffer(body)
    ? {body, headers: {'Content-Type': 'application/octet-stream'}}
    : {
        body: JSON.stringify(body),
        headers: {'Content-Type': 'application/json'},
      };
}

async function decodeBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return isJson ? JSON.parse(bytes) : bytes;
}

/** Calls the API as one install. */
class ApiClient {
  constructor(baseUrl, installId) {
    this.baseUrl = baseUrl;
    this.installId = installId;
  }

  /** @returns {Promise<{status: number, headers: Headers, body: any}>} */
  async send(method, path, body, extraHeaders) {
    const encoded = encodeBody(body);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'X-Install-Id': this.installId,
        ...encoded.headers,
        ...extraHeaders,
      },
      body: encoded.body,
    });
    const {status, headers} = response;
    return {status, headers, body: await decodeBody(response)};
  }

  /** Like `send`, but returns only the body, and throws on a refusal. */
  async fetchBody(method, path, requestBody) {
    const {status, body} = await this.send(method, path, requestBody);
    if (status >= 400) {
      throw new Error(
        `${method} ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  /** Creates an upload, and leaves its parts to the caller. */
  async startUpload(bytes) {
    const {uploadId, partSizeBytes} = await this.fetchBody('POST', '/uploads', {
      sizeBytes: bytes.length,
    });
    const path = `/uploads/${uploadId}`;
    const partCount = Math.ceil(bytes.length / partSizeBytes);
    const partNumbers = Array.from(
      {length: partCount},
      (_, index) => index + 1,
    );
    const sendParts = async (selectedNumbers = partNumbers) => {
      for (const partNumber of selectedNumbers) {
        const end = partNumber * partSizeBytes;
        const part = bytes.subarray(end - partSizeBytes, end);
        await this.fetchBody('PUT', `${path}/parts/${partNumber}`, part);
      }
    };
    const complete = () =>
      this.fetchBody('POST', `${path}/complete`, {
        sha256: computeSha256(bytes),
      });
    return {uploadId, path, partNumbers, sendParts, complete};
  }

  async uploadFile(bytes) {
    const upload = await this.startUpload(bytes);
    await upload.sendParts();
    await upload.complete();
    return upload.uploadId;
  }

  async createJob(bytes, options) {
    const uploadId = await this.uploadFile(bytes);
    return this.fetchBody('POST', '/jobs', {
      uploadId,
      mode: 'vocals',
      ...options,
    });
  }

  getJob(jobId) {
    return this.fetchBody('GET', `/jobs/${jobId}`);
  }

  cancelJob(jobId) {
    return this.fetchBody('POST', `/jobs/${jobId}/cancel`);
  }

  /** Resolves with the job once it is done or failed. */
  waitForJob(jobId, waitOptions) {
    return waitUntil(async () => {
      const job = await this.getJob(jobId);
      return ['done', 'failed'].includes(job.state) && job;
    }, waitOptions);
  }

  download(url) {
    return this.fetchBody('GET', url);
  }

  async countFreeSplits() {
    const {usage} = await this.fetchBody('POST', '/installs');
    return usage.freeSplitsUsed;
  }

  /** Only the fake purchase verifier accepts this purchase. */
  purchaseWeeklyPlan() {
    return this.send('PUT', '/entitlement', {
      platform: 'ios',
      productId: 'takeapart.weekly',
      purchaseToken: `fake:weekly:${Date.now() + WEEK_MS}:1`,
    });
  }
}

export function createApiClient(baseUrl, installId = randomUUID()) {
  return new ApiClient(baseUrl, installId);
}
