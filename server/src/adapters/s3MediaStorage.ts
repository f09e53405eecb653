import { open } from "node:fs/promises";
import type { Readable } from "node:stream";

import { NotFound, S3 } from "@aws-sdk/client-s3";
import { pino } from "pino";

import type { MediaStorage } from "./mediaStorage";

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Bounds connecting, and each interval without traffic. A transfer as a whole can take longer. */
  timeoutMs: number;
}

export function createS3MediaStorage(options: S3Options): MediaStorage {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey, timeoutMs } = options;
  // A download holds its connection for as long as the phone reads, so the default pool of 50
  // would let a few slow phones block every other call.
  const agentOptions = { maxSockets: Infinity };
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Many S3-compatible servers lack the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    maxAttempts: 2,
    // Callers log failures. Without a logger, the SDK also writes some to the console.
    logger: pino({ level: "silent" }),
    requestHandler: {
      connectionTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });

  return {
    async putFile(key, sourcePath) {
      const file = await open(sourcePath);
      try {
        const { size } = await file.stat();
        await client.putObject({
          Bucket: bucket,
          Key: key,
          Body: file.createReadStream(),
          ContentLength: size,
        });
      } finally {
        await file.close();
      }
    },
    async getFileSize(key) {
      try {
        return (await client.headObject({ Bucket: bucket, Key: key })).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async openFile(key, range) {
      const { Body } = await client.getObject({
        Bucket: bucket,
        Key: key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      // In Node.js the body is always a Readable. The SDK's type also covers browsers.
      return Body as Readable;
    },
    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
