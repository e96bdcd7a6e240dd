import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Pill from 'lucide-react-native/icons/pill';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { Category } from '../domain/category';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  grocery: ShoppingBasket,
  pharmacy: Pill,
  hardware: Hammer,
  bank: Landmark,
  post_office: Mail,
  other: Shapes,
};
