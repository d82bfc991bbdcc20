interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** React Native's FormData takes a FilePart where the standard one takes a Blob, and streams the file. */
export function appendFilePart(
  formData: FormData,
  fieldName: string,
  filePart: FilePart,
): void {
  formData.append(fieldName, filePart as unknown as Blob);
}
