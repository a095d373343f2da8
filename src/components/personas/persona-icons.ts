import type { Icon } from 'phosphor-react-native';
import { ArmchairIcon } from 'phosphor-react-native/src/icons/Armchair';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CastleTurretIcon } from 'phosphor-react-native/src/icons/CastleTurret';
import { CatIcon } from 'phosphor-react-native/src/icons/Cat';
import { CheeseIcon } from 'phosphor-react-native/src/icons/Cheese';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CompassToolIcon } from 'phosphor-react-native/src/icons/CompassTool';
import { CookieIcon } from 'phosphor-react-native/src/icons/Cookie';
import { DetectiveIcon } from 'phosphor-react-native/src/icons/Detective';
import { DogIcon } from 'phosphor-react-native/src/icons/Dog';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { FlagBannerIcon } from 'phosphor-react-native/src/icons/FlagBanner';
import { FlowerLotusIcon } from 'phosphor-react-native/src/icons/FlowerLotus';
import { FlyingSaucerIcon } from 'phosphor-react-native/src/icons/FlyingSaucer';
import { HandFistIcon } from 'phosphor-react-native/src/icons/HandFist';
import { HorseIcon } from 'phosphor-react-native/src/icons/Horse';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { LampIcon } from 'phosphor-react-native/src/icons/Lamp';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MaskHappyIcon } from 'phosphor-react-native/src/icons/MaskHappy';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { MusicNotesIcon } from 'phosphor-react-native/src/icons/MusicNotes';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import { RocketLaunchIcon } from 'phosphor-react-native/src/icons/RocketLaunch';
import { SailboatIcon } from 'phosphor-react-native/src/icons/Sailboat';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { StrategyIcon } from 'phosphor-react-native/src/icons/Strategy';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';

import type { PersonaIconName } from '@/data/personas';

export const PERSONA_ICONS: Record<PersonaIconName, Icon> = {
  Armchair: ArmchairIcon,
  Bank: BankIcon,
  Books: BooksIcon,
  CastleTurret: CastleTurretIcon,
  Cat: CatIcon,
  Cheese: CheeseIcon,
  CloudSun: CloudSunIcon,
  CompassTool: CompassToolIcon,
  Cookie: CookieIcon,
  Detective: DetectiveIcon,
  Dog: DogIcon,
  EnvelopeOpen: EnvelopeOpenIcon,
  Feather: FeatherIcon,
  FlagBanner: FlagBannerIcon,
  FlowerLotus: FlowerLotusIcon,
  FlyingSaucer: FlyingSaucerIcon,
  HandFist: HandFistIcon,
  Horse: HorseIcon,
  Hourglass: HourglassIcon,
  Lamp: LampIcon,
  Lightning: LightningIcon,
  MaskHappy: MaskHappyIcon,
  Megaphone: MegaphoneIcon,
  Mountains: MountainsIcon,
  MusicNotes: MusicNotesIcon,
  Newspaper: NewspaperIcon,
  Planet: PlanetIcon,
  RocketLaunch: RocketLaunchIcon,
  Sailboat: SailboatIcon,
  Scales: ScalesIcon,
  Scroll: ScrollIcon,
  StarFour: StarFourIcon,
  Strategy: StrategyIcon,
  Sun: SunIcon,
  Sword: SwordIcon,
  Tree: TreeIcon,
  Trophy: TrophyIcon,
  Waves: WavesIcon,
  Wind: WindIcon,
  Yarn: YarnIcon,
};
