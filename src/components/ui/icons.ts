import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import ArrowDataTransferHorizontalIcon from '@hugeicons/core-free-icons/ArrowDataTransferHorizontalIcon';
import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import ArrowDownLeft01Icon from '@hugeicons/core-free-icons/ArrowDownLeft01Icon';
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';
import ArrowUpDownIcon from '@hugeicons/core-free-icons/ArrowUpDownIcon';
import ArrowUpRight01Icon from '@hugeicons/core-free-icons/ArrowUpRight01Icon';
import BankIcon from '@hugeicons/core-free-icons/BankIcon';
import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import ChampionIcon from '@hugeicons/core-free-icons/ChampionIcon';
import ChartUpIcon from '@hugeicons/core-free-icons/ChartUpIcon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Coins02Icon from '@hugeicons/core-free-icons/Coins02Icon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import DashboardSquare01Icon from '@hugeicons/core-free-icons/DashboardSquare01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import FilterIcon from '@hugeicons/core-free-icons/FilterIcon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import Home01Icon from '@hugeicons/core-free-icons/Home01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import Invoice03Icon from '@hugeicons/core-free-icons/Invoice03Icon';
import Layers01Icon from '@hugeicons/core-free-icons/Layers01Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import Money03Icon from '@hugeicons/core-free-icons/Money03Icon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PieChartIcon from '@hugeicons/core-free-icons/PieChartIcon';
import PiggyBankIcon from '@hugeicons/core-free-icons/PiggyBankIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import Sun03Icon from '@hugeicons/core-free-icons/Sun03Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import UnavailableIcon from '@hugeicons/core-free-icons/UnavailableIcon';
import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';
import UserMultipleIcon from '@hugeicons/core-free-icons/UserMultipleIcon';
import Wallet01Icon from '@hugeicons/core-free-icons/Wallet01Icon';

export const ICONS = {
  add: Add01Icon,
  alarm: Alert02Icon,
  back: ArrowLeft01Icon,
  bank: BankIcon,
  bell: Notification01Icon,
  bellOff: NotificationOff01Icon,
  calendar: Calendar03Icon,
  camera: Camera01Icon,
  cancelled: UnavailableIcon,
  card: CreditCardIcon,
  cash: Money03Icon,
  clients: UserMultipleIcon,
  clock: Clock01Icon,
  close: Cancel01Icon,
  coins: Coins02Icon,
  copy: Copy01Icon,
  credit: PiggyBankIcon,
  crown: CrownIcon,
  dashboard: Home01Icon,
  delete: Delete02Icon,
  down: ArrowDown02Icon,
  download: Download04Icon,
  due: Invoice03Icon,
  edit: Edit02Icon,
  filter: FilterHorizontalIcon,
  flag: Flag02Icon,
  funnel: FilterIcon,
  image: Image01Icon,
  info: InformationCircleIcon,
  lock: SquareLock02Icon,
  minus: MinusSignCircleIcon,
  moneyIn: ArrowDownLeft01Icon,
  moneyOut: ArrowUpRight01Icon,
  moon: Moon02Icon,
  more: MoreHorizontalIcon,
  next: ArrowRight01Icon,
  noImage: ImageNotFound01Icon,
  open: ArrowDown01Icon,
  part: PieChartIcon,
  pause: PauseIcon,
  phone: SmartPhone01Icon,
  plan: Layers01Icon,
  progress: ChartUpIcon,
  project: Briefcase01Icon,
  refresh: RefreshIcon,
  search: Search01Icon,
  send: SentIcon,
  settings: Settings01Icon,
  sheet: FileExportIcon,
  shield: Shield01Icon,
  sort: ArrowUpDownIcon,
  star: StarIcon,
  sun: Sun03Icon,
  tag: Tag01Icon,
  tick: Tick02Icon,
  transfer: ArrowDataTransferHorizontalIcon,
  trophy: ChampionIcon,
  up: ArrowUp02Icon,
  upload: Upload04Icon,
  wallet: Wallet01Icon,
  widget: DashboardSquare01Icon,
};

export type IconName = keyof typeof ICONS;
