import { File } from 'expo-file-system';

/** From the system's picker, or nothing if the person backs out. */
export async function pickFile(
  mimeTypes: string[],
): Promise<{ name: string; type: string; bytes: Uint8Array } | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes });
  return file ? { name: file.name, type: file.type, bytes: await file.bytes() } : undefined;
}
