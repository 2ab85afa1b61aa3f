import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ErrorCode } from '@/domain/errors';

const ERROR_ICONS: Partial<Record<ErrorCode, LucideIcon>> = {
  offline: WifiOff,
  unknownHost: SearchX,
  connectionFailed: ServerOff,
  httpError: ServerOff,
  insecureUrl: ShieldAlert,
  invalidCertificate: ShieldAlert,
  loadTimeout: Clock,
  operationTimeout: Clock,
  storageFull: HardDrive,
  fileMissing: FileX,
  emptyFile: FileX,
  damagedArchive: FileX,
  damagedMhtml: FileX,
  damagedPdf: FileX,
  notPdf: FileQuestionMark,
  unsupportedFile: FileQuestionMark,
  noHtmlInArchive: FileSearch,
  archiveEntryMissing: FileSearch,
  encryptedArchive: LockKeyhole,
  fileTooLarge: FileArchive,
  archiveTooLarge: FileArchive,
  tooManyArchiveEntries: FileArchive,
  embeddedFilesTooLarge: FileArchive,
};

export function getErrorIcon(errorCode: ErrorCode | null): LucideIcon {
  return ERROR_ICONS[errorCode ?? 'unexpected'] ?? CircleAlert;
}
