import type { PhotoFiles } from '../device/deviceServices';

export type UserDirectories = {
  /** Downloaded copies of the server's images. */
  images: string;
  /** Photos in the upload queue. */
  uploads: string;
  /** Working files; emptied at every start. */
  temporary: string;
};

export function getUserDirectories(userId: string): UserDirectories {
  return { images: `${userId}/images`, uploads: `${userId}/uploads`, temporary: `${userId}/temporary` };
}

export async function eraseUserFiles(
  photoFiles: PhotoFiles,
  userId: string,
  { keepsUnsentWork }: { keepsUnsentWork: boolean },
): Promise<void> {
  const { images, temporary } = getUserDirectories(userId);
  // The cache directory holds the picker's copies, which a photo that is not yet resized still needs.
  await Promise.all(
    keepsUnsentWork
      ? [photoFiles.deleteDirectory(images), photoFiles.deleteDirectory(temporary)]
      : [photoFiles.deleteDirectory(userId), photoFiles.clearCache()],
  );
}
