export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Passes content to other apps. A method resolves normally when the user cancels. */
export interface ShareService {
  /** Opens the system share sheet. Absent in a browser that has none. */
  shareLink?(link: { title: string; url: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  /** `file.name` must be a plain file name. */
  saveFile(file: TextFile): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the deep link `path` in the installed app. Present only in the browser of a phone or tablet. */
  openInApp?(path: string): Promise<void>;
}
