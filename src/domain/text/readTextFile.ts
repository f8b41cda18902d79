export const MEGABYTE = 1024 * 1024;

/** A file that has been chosen but not yet read. */
export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export type Unreadable = { ok: false; flaw: string };

export const unreadable = (flaw: string): Unreadable => ({ ok: false, flaw });

export async function readTextFile(
  file: ChosenFile,
  mostBytes: number,
): Promise<{ ok: true; text: string } | Unreadable> {
  if (file.size > mostBytes)
    return unreadable(
      `This file is ${Math.ceil(file.size / MEGABYTE)} MB. The limit is ${mostBytes / MEGABYTE} MB.`,
    );
  const bytes = await file.bytes();
  try {
    return { ok: true, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return unreadable(
      'This file is not UTF-8 text. Save it again as UTF-8; a spreadsheet calls that “CSV UTF-8”.',
    );
  }
}
