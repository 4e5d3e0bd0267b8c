import { getDocumentAsync } from 'expo-document-picker';

/** Gives `{ name, size }` with what `sendFile` needs, or null if the member changes their mind. */
export async function pickFile() {
  // Systems disagree on a CSV file's type, so none is ruled out.
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0] ?? null;
}
