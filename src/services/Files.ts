import type { ChosenFile } from '@/domain/text/readTextFile';

export type Encoding = 'utf8' | 'base64';

/** The app's one private folder, which holds photos and the safety copy and stays out of cloud backup. */
export interface Vault {
  list(): Promise<{ name: string; size: number }[]>;
  read(name: string, encoding: Encoding): Promise<string | undefined>;
  write(name: string, content: string, encoding: Encoding): Promise<void>;
  remove(name: string): Promise<void>;
  /** Something that an image can show, or nothing if the file is gone. */
  imageUri(name: string): Promise<string | undefined>;
}

export interface Export {
  append(text: string): Promise<void>;
  /** Resolves whether or not the owner saved the file. */
  share(): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';
export type TakenPhoto = { base64: string } | 'cancelled' | 'denied';

export interface Files {
  vault: Vault;
  choose(): Promise<ChosenFile | undefined>;
  startExport(name: string, type: 'json' | 'csv'): Promise<Export>;
  /** Deletes the cached copies of selected documents and photos. Never rejects. */
  clearPickerCache(): Promise<void>;
  /** Removes exported files, and the copies that the pickers made. */
  clearCache(): Promise<void>;
  /** Shrunk, and without its location data. */
  takePhoto(source: PhotoSource): Promise<TakenPhoto>;
  /** Where there is no share sheet, the text is copied instead. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
}
