import { titleById } from '@kfan/core';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TitleCover } from '@/components/discover/title-cover';
import { RoundButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { useStampCount } from '@/hooks/use-stamp-count';
import { savedCourses, type SavedCourse } from '@/lib/saved-courses';

const SWIPE_WIDTH = 120;

type Props = { saved: SavedCourse; onDelete: (saved: SavedCourse) => void };

function SwipeableRow({ saved, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stamps = useStampCount(saved.id);
  const swipeable = useRef<SwipeableMethods>(null);
  const dragged = useRef(false);
  const { course } = saved;
  const title = titleById(course.titleId);
  const name = format.text(course.titleNames);

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      containerStyle={{ overflow: 'visible', marginBottom: 10 }}
      rightThreshold={SWIPE_WIDTH * 0.8}
      renderRightActions={() => (
        <View width={SWIPE_WIDTH} items="center" justify="center">
          <Icon of={Trash} size={24} color="accent" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={() => {
        dragged.current = false;
        // The list reuses this row for another course.
        swipeable.current?.reset();
        onDelete(saved);
      }}
    >
      <Panel flexDirection="row" items="center" overflow="hidden" pr={6}>
        <Tap
          testID="saved-course"
          // In a browser, letting go of a drag also counts as a tap.
          onPress={() => !dragged.current && router.push(`/course/${saved.id}`)}
          style={{ flex: 1, flexDirection: 'row' }}
        >
          <View width={92} minH={96}>
            {title && <TitleCover title={title} textSize={13} />}
          </View>
          <YStack flex={1} p={12} pr={4} gap={2} justify="center">
            <Txt kind="row">{name}</Txt>
            <Txt
              kind="small"
              color="$accent"
              fontWeight="600"
            >{`${format.text(course.cityNames)} · ${format.date(course.date)}`}</Txt>
            <Txt kind="small">{`${t('course.stops', { count: course.stops.length })} · ${t('myCourses.stamps', { count: stamps })}`}</Txt>
          </YStack>
        </Tap>
        <RoundButton
          icon={Trash}
          tone="quiet"
          label={t('myCourses.deleteCourse', { name })}
          onPress={() => onDelete(saved)}
        />
      </Panel>
    </ReanimatedSwipeable>
  );
}

/** A course is read in full only when its row comes near the screen. */
export function CourseRow({ id, onDelete }: { id: string } & Pick<Props, 'onDelete'>): ReactElement | undefined {
  const saved = useRecord(savedCourses, id);
  return saved && <SwipeableRow saved={saved} onDelete={onDelete} />;
}
