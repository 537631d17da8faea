import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import Eraser from 'lucide-react-native/icons/eraser';
import Globe from 'lucide-react-native/icons/globe';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';

import type { ActivityKind } from '@/api/generated/api.schemas';

const icons: Record<ActivityKind, LucideIcon> = {
  household_created: House,
  member_joined: UserPlus,
  member_left: UserMinus,
  chore_created: Plus,
  chore_changed: Pencil,
  chore_removed: Archive,
  chore_restored: ArchiveRestore,
  cost_changed: Wallet,
  change_agreed: Handshake,
  schedule_changed: Calendar,
  split_changed: Scale,
  currency_changed: Coins,
  time_zone_changed: Globe,
  entry_edited: Pencil,
  entry_deleted: Eraser,
  period_skipped: SkipForward,
  period_unskipped: Undo2,
  settlement_confirmed: Scale,
  settlement_paid: Check,
  settlement_unpaid: Undo2,
  reopen_requested: RotateCcw,
  reopen_approved: RotateCcw,
  reopen_declined: X,
  reopen_cancelled: X,
};

/** Returns the icon of `kind`, and a pencil for a kind that a newer server added. */
export function getActivityIcon(kind: ActivityKind): LucideIcon {
  return icons[kind] ?? Pencil;
}
