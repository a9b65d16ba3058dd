/** Read access to the entries of one unzipped package. */
export interface PackageSource {
  hasEntry(entryName: string): Promise<boolean>;
  readText(entryName: string): Promise<string>;
  /** The result is shorter than byteLength where the entry ends. */
  readBytes(entryName: string, byteOffset: number, byteLength: number): Promise<Uint8Array>;
  /** Returns a URI that an image or a PDF view can load. */
  getUri(entryName: string): Promise<string>;
}
