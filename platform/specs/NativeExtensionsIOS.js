// @flow
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type QueueEntry = { key: string, json: string };

export interface Spec extends TurboModule {
  /** Resolves to the queued commands, oldest first. */
  listCommands(): Promise<Array<QueueEntry>>;
  removeCommand(key: string): Promise<void>;
  /** Stores the snapshot, then updates the Live Activity, widgets and control. */
  publishSnapshot(json: string): Promise<void>;
  /** Deletes the snapshot and the queue, and ends the Live Activity. */
  clearAll(): Promise<void>;
  +onCommandQueued: CodegenTypes.EventEmitter<void>;
}

export const NativeExtensionsIOS: ?Spec = TurboModuleRegistry.get<Spec>(
  'NativeExtensionsIOS',
);
