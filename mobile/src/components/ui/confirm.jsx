import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

/**
 * `await confirm({ title, message, action })` is true if the user agrees. Render `dialog` where the
 * question is asked: iOS shows a second modal only from inside the first.
 */
export function useConfirm() {
  const [question, setQuestion] = useState(null);
  const confirm = (words) => new Promise((resolve) => setQuestion({ ...words, resolve }));
  const answer = (agreed) => setQuestion((asked) => asked && { agreed, ...asked });

  // The answer waits until the dialog has gone, as iOS cannot leave a screen under a modal.
  function settle() {
    setQuestion(null);
    question.resolve(question.agreed);
  }

  const dialog = question && (
    <Overlay
      place="centre"
      label={question.title}
      visible={question.agreed === undefined}
      onClose={() => answer(false)}
      onHidden={settle}
    >
      <ScrollView>
        <View className="gap-2 p-5">
          <Text variant="title" role="heading" aria-level={2}>
            {question.title}
          </Text>
          <Text tone="quiet">{question.message}</Text>
          <Button
            label={question.action}
            variant={question.danger ? 'destructive' : 'primary'}
            className="mt-3"
            onPress={() => answer(true)}
          />
          <Button
            label={question.cancel ?? 'Cancel'}
            variant="plain"
            onPress={() => answer(false)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
  return [confirm, dialog];
}
