import type { IconWeight } from 'phosphor-react-native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CpuIcon } from 'phosphor-react-native/src/icons/Cpu';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';

import { ICON_SIZE } from '@/theme/sizes';

const ICONS = {
  appearance: CircleHalfIcon,
  back: CaretLeftIcon,
  bookmark: BookmarkSimpleIcon,
  check: CheckIcon,
  chevron: CaretRightIcon,
  close: XIcon,
  crown: CrownIcon,
  device: DeviceMobileIcon,
  document: FileTextIcon,
  down: CaretDownIcon,
  feather: FeatherIcon,
  globe: GlobeIcon,
  handHeart: HandHeartIcon,
  help: LifebuoyIcon,
  history: BookOpenTextIcon,
  info: InfoIcon,
  lock: LockSimpleIcon,
  message: ChatCircleIcon,
  model: CpuIcon,
  moon: MoonIcon,
  next: CaretUpIcon,
  offline: CloudSlashIcon,
  personas: UsersThreeIcon,
  phone: PhoneIcon,
  retry: ArrowClockwiseIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  shield: ShieldCheckIcon,
  sparkle: SparkleIcon,
  subscription: CreditCardIcon,
  sun: SunIcon,
  trash: TrashIcon,
  warning: WarningCircleIcon,
  wind: WindIcon,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  weight?: IconWeight;
}

export function Icon({
  name,
  color,
  size = ICON_SIZE.large,
  weight = 'light',
}: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph color={color} size={size} weight={weight} />;
}
