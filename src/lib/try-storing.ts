import { toast } from 'sonner-native';
import { i18n } from '@/locales';

/** Runs a write, and tells the fan if the phone could not store it. */
export function tryStoring(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    toast.error(i18n.t('errors.storage'));
    return false;
  }
}
