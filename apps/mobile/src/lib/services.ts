import type { ComponentType, ReactElement, Ref } from "react";
import type { SignedInUser } from "./api/api-client";
import type { ImageFile } from "./domain/photo";
import type { LabelText } from "./label/label-types";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Photo files. A `localUri` is relative to the document directory. */
export interface PhotoFileStore {
  copyFile(sourceUri: string, localUri: string): Promise<void>;
  writeFile(localUri: string, bytes: Uint8Array): Promise<void>;
  /** Returns the file's absolute URI. */
  writeTemporaryFile(bytes: Uint8Array): Promise<string>;
  hasFile(localUri: string): Promise<boolean>;
  openFile(localUri: string): Promise<Blob>;
  /** Succeeds when the file does not exist. */
  deleteFile(localUri: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** The absolute URI, for display. */
  resolveUri(localUri: string): string;
}

export class CameraPermissionError extends Error {}

/** Every returned image is a temporary JPEG file: upright, at most 1600 px, and without EXIF. */
export interface PhotoPicker {
  /** Empty when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<ImageFile[]>;
  /** Empty when the user cancels. Rejects with `CameraPermissionError` when access is denied. */
  takePhoto(): Promise<ImageFile[]>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Returns fewer bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface OutputFile {
  /** Appends. */
  write(bytes: Uint8Array): Promise<void>;
  /** Returns the URI to share. */
  close(): Promise<string>;
}

/** Files that enter and leave the app: spreadsheets and backups. */
export interface DocumentStore {
  /** Undefined when the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
  createOutputFile(name: string): Promise<OutputFile>;
}

export interface LabelReader {
  read(imageUri: string): Promise<LabelText>;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  onReconnect(listener: () => void): () => void;
}

export interface ServerConnection {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

/** Secure storage for the bearer token. */
export interface SessionStore {
  read(): Promise<SignedInUser | undefined>;
  write(session: SignedInUser): Promise<void>;
  clear(): Promise<void>;
}

export interface CameraHandle {
  /** Returns an image like those of `PhotoPicker`. */
  takePhoto(): Promise<ImageFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PagerProps {
  initialPageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed view per page. The pager fills its parent. */
  children: ReactElement[];
}

/** The device features that have another implementation in development or in tests. */
export interface Services {
  storage: KeyValueStorage;
  photoFiles: PhotoFileStore;
  photoPicker: PhotoPicker;
  documents: DocumentStore;
  camera: Camera;
  labelReader: LabelReader;
  network: NetworkMonitor;
  /** Undefined in a build without a server address, which has no photo backup. */
  server: ServerConnection | undefined;
  sessionStore: SessionStore;
  shareSheet: ShareSheet;
  Pager: ComponentType<PagerProps>;
  /** A random lowercase UUID. */
  createId: () => string;
  openSystemSettings: () => Promise<void>;
}
