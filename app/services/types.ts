import type { ComponentType } from 'react';

import type { Barcode } from '@app/data/barcode';
import type { LookupResult } from '@app/data/lookupCache';

/** The subset of async-storage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export const LOOKUP_TIMEOUT_MS = 8000;

export interface BarcodeLookup {
  /** Rejects on a timeout, a network error or an unexpected response. */
  lookup(barcode: string): Promise<LookupResult>;
}

/** `denied` means that permission was requested and not granted. */
export type CameraPermissionStatus = 'granted' | 'denied' | 'notRequested';

export interface CameraViewProps {
  /** False stops the capture session: pass screen focus and app state. */
  isActive: boolean;
  /** Ignored by a device without a torch. */
  isTorchOn: boolean;
  /** Called once each time a valid barcode enters the view. */
  onBarcodeRead(barcode: Barcode): void;
  onDeviceFound(device: { hasTorch: boolean }): void;
  /** `onDeviceFound` can still follow while the view stays mounted. */
  onDeviceMissing(): void;
  onError(error: Error): void;
}

export interface Camera {
  /** Fills its parent. Render it only while permission is `granted`. */
  CameraView: ComponentType<CameraViewProps>;
  getPermissionStatus(): CameraPermissionStatus;
  /** Resolves without a dialog if the system no longer shows one. */
  requestPermission(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** A cancelled share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /**
   * Resolves to false if the user cancels the share sheet. Android does not
   * report a cancellation, so there it always resolves to true.
   */
  shareFile(file: SharedFile): Promise<boolean>;
}

/**
 * UTF-8 text files. `fileName` is relative to the documents directory. A read
 * can reject with `FileTooLargeError` or `FileEncodingError`.
 */
export interface Files {
  /** Resolves to the content, or to undefined if the user cancels the dialog. */
  pickTextFile(): Promise<string | undefined>;
  hasDocument(fileName: string): Promise<boolean>;
  readDocument(fileName: string): Promise<string>;
  /** Creates or replaces the file. A failure leaves no partial content. */
  replaceDocument(fileName: string, content: string): Promise<void>;
}

export interface Haptics {
  triggerLightImpact(): void;
  triggerSuccess(): void;
}

export interface KeepAwake {
  activateKeepAwake(): void;
  deactivateKeepAwake(): void;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  /** ISO 4217 code. */
  getCurrency(): string;
}

export interface Services {
  storage: KeyValueStorage;
  barcodeLookup: BarcodeLookup;
  camera: Camera;
  sharing: Sharing;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  deviceLocale: DeviceLocale;
}
