export { BottomActionBar } from './BottomActionBar';
export { BusyOverlay } from './BusyOverlay';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { ConfirmationSheet } from './ConfirmationSheet';
export { CountBadge } from './CountBadge';
export { FieldError } from './FieldError';
export { GroupHeading } from './GroupHeading';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { LabeledInput } from './LabeledInput';
export { LabeledValue } from './LabeledValue';
export { LightStatusBar } from './LightStatusBar';
export { ListPlaceholder } from './ListPlaceholder';
export { ListSkeleton } from './ListSkeleton';
export { ModalSheet } from './ModalSheet';
export { NoticeBanner } from './NoticeBanner';
export { OptionRow } from './OptionRow';
export { PerforatedCard } from './PerforatedCard';
export { PressableArea } from './PressableArea';
export { ProgressBar } from './ProgressBar';
export { ScreenContainer } from './ScreenContainer';
export { Separator } from './Separator';
export { SplitView, useListPaneWidth } from './SplitView';
export {
  STATUS_APPEARANCES,
  StatusIndicator,
  TonalLabel,
  translateStatus,
} from './StatusIndicator';
export { MonoSpan, ThemedText } from './ThemedText';
export { TitleBar } from './TitleBar';
export { playErrorHaptic, playImpactHaptic, playSuccessHaptic } from './haptics';
