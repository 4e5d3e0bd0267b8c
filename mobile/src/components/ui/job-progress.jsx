import { View } from 'react-native';
import { Button } from './button';
import { Card } from './card';
import { Notice } from './notice';
import { Text } from './text';

function ProgressBar({ label, done, total }) {
  const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
  const words = `${done.toLocaleString('en')} of ${total.toLocaleString('en')}`;
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={words}
      className="gap-2.5"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="detail" tone="quiet">
          {words}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-quiet-tint">
        <View className="h-2 bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="detail" tone="quiet">
        This carries on if you leave.
      </Text>
    </Card>
  );
}

/** Shows the `job` of `useJob`: a bar named `label` while it runs, then how it ended. */
export function JobProgress({ job, label, doneMessage, onDismiss }) {
  if (!job) return null;
  if (job.state === 'running') return <ProgressBar label={label} {...job} />;
  const isDone = job.state === 'done';
  return (
    <Notice
      tone={isDone ? 'good' : 'bad'}
      action={
        onDismiss && <Button label="Dismiss" variant="secondary" compact onPress={onDismiss} />
      }
    >
      {isDone ? doneMessage : `${label} stopped. ${job.message}`}
    </Notice>
  );
}
