import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import BookOpen from 'lucide-react-native/icons/book-open';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Recycle from 'lucide-react-native/icons/recycle';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Toilet from 'lucide-react-native/icons/toilet';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Icon, type IconProps } from './Icon';

const icons = {
  utensils: Utensils,
  'washing-machine': WashingMachine,
  'spray-can': SprayCan,
  'cooking-pot': CookingPot,
  trash: Trash,
  'shopping-cart': ShoppingCart,
  baby: Baby,
  shirt: Shirt,
  'paw-print': PawPrint,
  'file-text': FileText,
  bath: Bath,
  bed: Bed,
  car: Car,
  sprout: Sprout,
  wrench: Wrench,
  recycle: Recycle,
  'brush-cleaning': BrushCleaning,
  toilet: Toilet,
  refrigerator: Refrigerator,
  coffee: Coffee,
  sandwich: Sandwich,
  backpack: Backpack,
  'book-open': BookOpen,
  'heart-pulse': HeartPulse,
  calendar: Calendar,
  gift: Gift,
  package: Package,
  lightbulb: Lightbulb,
  snowflake: Snowflake,
  sparkles: Sparkles,
} satisfies Record<string, LucideIcon>;

interface ChoreIconProps extends Omit<IconProps, 'icon'> {
  name: keyof typeof icons;
}

/** The icon of a chore type. A `name` that a newer server added is drawn as sparkles. */
export function ChoreIcon({ name, ...props }: ChoreIconProps): ReactNode {
  return <Icon icon={icons[name] ?? Sparkles} {...props} />;
}
