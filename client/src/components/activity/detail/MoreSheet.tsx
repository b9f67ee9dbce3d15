import type { ActivityDetail } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Sheet } from '@/components/shared/Sheet';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useComposeFrom } from '@/hooks/activities/useComposer';
import { addToCalendar } from '@/services/activities/calendar';
import { copyCoordinates } from '@/services/activities/directions';
import { eventOf } from '@/utils/activity-event';

export type Tool = 'delay' | 'guests' | 'cancel';

interface ItemProps {
  icon: IconName;
  label: string;
  grave?: boolean;
  onPress(): void;
}

function Item({ icon, label, grave, onPress }: ItemProps): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 active:opacity-70"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${grave ? 'bg-dangerSoft' : 'bg-brandSoft'}`}
      >
        <Icon name={icon} tone={grave ? 'danger' : 'brand'} />
      </View>
      <Words kind="strong" tone={grave ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Words>
    </Tappable>
  );
}

interface Props {
  activity: ActivityDetail;
  open: boolean;
  onTool(tool: Tool): void;
  onReport(): void;
  onClose(): void;
}

export function MoreSheet({ activity, open, onTool, onReport, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { feedback, clock } = useSession();
  const [units, compose] = [useUnits(), useComposeFrom(activity)];
  const { hosting } = activity;
  const closing = (action: () => Promise<void> | void) => (): void => {
    onClose();
    action()?.catch(feedback.toastError);
  };
  const toCalendar = closing(() => addToCalendar(eventOf(activity, units), clock.now()));
  return (
    <Sheet title={activity.title} onClose={onClose}>
      <View>
        {hosting && open && (
          <>
            <Item icon="pencil" label={t('activity.edit')} onPress={closing(() => compose('edit'))} />
            <Item icon="hourglass" label={t('activity.delay')} onPress={() => onTool('delay')} />
          </>
        )}
        <Item icon="people" label={t('activity.participants')} onPress={() => onTool('guests')} />
        {open && <Item icon="calendar" label={t('activity.calendar')} onPress={toCalendar} />}
        <Item icon="copy" label={t('activity.copy')} onPress={closing(() => copyCoordinates(activity, feedback))} />
        {hosting && <Item icon="repeat" label={t('activity.runAgain')} onPress={closing(() => compose('again'))} />}
        {hosting && open && (
          <Item grave icon="close-circle" label={t('activity.cancel')} onPress={() => onTool('cancel')} />
        )}
        {!hosting && <Item grave icon="flag" label={t('activity.report')} onPress={closing(onReport)} />}
      </View>
    </Sheet>
  );
}
