import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Boxes from 'lucide-react-native/icons/boxes';
import Brain from 'lucide-react-native/icons/brain';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Code from 'lucide-react-native/icons/code';
import Download from 'lucide-react-native/icons/download';
import Droplets from 'lucide-react-native/icons/droplets';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import BookOpen from 'lucide-react-native/icons/book-open';
import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Puzzle from 'lucide-react-native/icons/puzzle';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import Wrench from 'lucide-react-native/icons/wrench';
import type { AccentName } from '../../theme/themes';
import type { Task } from '../../types/model';

export interface TaskVisual {
  icon: LucideIcon;
  accent: AccentName;
  /** The small icons on the orbit of the task's illustration. */
  satellites: readonly LucideIcon[];
}

/** Spread an entry into `EmptyState` or `OrbitIllustration`. */
export const TASK_VISUALS: Record<Task | 'models', TaskVisual> = {
  skills: {
    icon: Puzzle,
    accent: 'skills',
    satellites: [BookOpen, Wrench, MapPin],
  },
  chat: {
    icon: MessageCircle,
    accent: 'chat',
    satellites: [Code, Brain, Lock],
  },
  image: { icon: ScanEye, accent: 'image', satellites: [Camera, Image, Lock] },
  audio: {
    icon: AudioLines,
    accent: 'audio',
    satellites: [Mic, Languages, Lock],
  },
  promptLab: {
    icon: FlaskConical,
    accent: 'promptLab',
    satellites: [SlidersHorizontal, Code, Lock],
  },
  actions: {
    icon: Smartphone,
    accent: 'actions',
    satellites: [Flashlight, Calendar, MapPin],
  },
  garden: {
    icon: Sprout,
    accent: 'garden',
    satellites: [Droplets, MessageCircle, Wheat],
  },
  models: {
    icon: Boxes,
    accent: 'neutral',
    satellites: [Download, Gauge, Lock],
  },
};
