// One import an icon: Metro would bundle the whole set from the index.

import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Engine from 'lucide-react-native/icons/engine';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Info from 'lucide-react-native/icons/info';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table from 'lucide-react-native/icons/table';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  air: Thermometer,
  back: ArrowLeft,
  chart: Table,
  check: Check,
  chevron: ChevronRight,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  compare: GitCompareArrows,
  download: Download,
  duplicate: Copy,
  edit: Pencil,
  engine: Engine,
  expand: ChevronDown,
  filter: ListFilter,
  fuel: Fuel,
  garage: Warehouse,
  guide: Stethoscope,
  help: CircleQuestionMark,
  hide: EyeOff,
  info: Info,
  join: Merge,
  location: LocateFixed,
  logbook: NotebookText,
  more: EllipsisVertical,
  next: ArrowRight,
  offline: WifiOff,
  parts: Wrench,
  paste: ClipboardPaste,
  plan: ClipboardList,
  premix: FlaskConical,
  recommend: Gauge,
  reference: Star,
  remove: Trash,
  retire: Archive,
  search: Search,
  sensor: Bluetooth,
  settings: Settings,
  share: Share2,
  show: Eye,
  sign: Diff,
  simulation: ChartSpline,
  subtract: Minus,
  swap: ArrowLeftRight,
  today: Flag,
  track: MapPin,
  undo: Undo2,
  upload: Upload,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
