// Every platform that the core runs on has these, though the language does not define them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

const ARGUMENTS_A_CALL = 8192;

export function toDataUri(bytes: Uint8Array, contentType: string): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += ARGUMENTS_A_CALL)
    binary += String.fromCharCode(...bytes.subarray(start, start + ARGUMENTS_A_CALL));
  return `data:${contentType};base64,${btoa(binary)}`;
}

/** Empty for anything but a well-formed base64 data URI. */
export function bytesOfDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const start = /^data:[^,]*;base64,/.exec(uri)?.[0].length ?? uri.length;
  try {
    const binary = atob(uri.slice(start));
    return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  } catch {
    return new Uint8Array();
  }
}
