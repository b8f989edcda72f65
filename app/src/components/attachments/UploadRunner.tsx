export function UploadRunner(): null {
  return null;
}
