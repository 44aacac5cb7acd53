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
  const directories = keepsUnsentWork ? [images, temporary] : [userId];
  await Promise.all(directories.map((directory) => photoFiles.deleteDirectory(directory)));
}
