import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../config.ts';
import type { MediaStorage } from './mediaStorage.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;
const DELETE_PAGE_SIZE = 50;

export function createS3MediaStorage(config: S3Config): MediaStorage {
  const { bucket, endpoint, region, accessKeyId, secretAccessKey } = config;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted servers rarely have a host name per bucket, and not all accept the optional checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });

  async function deleteObject(path: string | undefined): Promise<void> {
    await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: path }));
  }

  return {
    async put(path, data) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: path, Body: data }));
    },

    async get(path) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: path }));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    delete: deleteObject,

    async deleteDirectory(directory) {
      const pages = paginateListObjectsV2(
        { client, pageSize: DELETE_PAGE_SIZE },
        { Bucket: bucket, Prefix: `${directory}/` },
      );
      for await (const { Contents = [] } of pages) {
        await Promise.all(Contents.map(({ Key }) => deleteObject(Key)));
      }
    },
  };
}
