import { File } from 'expo-file-system';

/** Streams the file natively, so 100 MB never enters JavaScript memory. Resolves to the HTTP status. */
export async function uploadFile(uri, url, { headers, signal }) {
  const { status } = await new File(uri).upload(url, { httpMethod: 'PUT', headers, signal });
  return status;
}
