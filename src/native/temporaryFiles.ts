import { Directory, File, Paths } from 'expo-file-system';

export const SHARE_DIRECTORY_NAME = 'Share';

/** The cache directories in which the camera, the pickers and the share sheet leave copies of the user's files. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', SHARE_DIRECTORY_NAME];

/** Returns the content of the file that a native module wrote at `uri`, and deletes the file. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
