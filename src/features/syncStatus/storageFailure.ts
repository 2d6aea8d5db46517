import {toast} from 'sonner-native';

/** Awaits a write to the phone's storage. Tells the user and returns false when it fails. */
export async function confirmStored(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    toast.error('Not saved', {
      description: 'The phone’s storage is full or unreadable. Free some space and try again.',
      duration: 10_000,
    });
    return false;
  }
}
