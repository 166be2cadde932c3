import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from './devControls';

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', padding: 8 },
  content: { gap: 12, padding: 12 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
  option: {
    backgroundColor: '#3a3f45',
    borderRadius: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  lastAppliedOption: { backgroundColor: '#0a6a4a' },
  title: { color: '#b9c0c7', fontSize: 12, fontWeight: '600' },
  text: { color: '#ffffff', fontSize: 13 },
  limitedHeight: { maxHeight: 240 },
});

function ControlRow({ name, options }: { name: string; options: DevControls[string] }) {
  const [lastAppliedName, setLastAppliedName] = useState<string | null>(null);
  return (
    <View>
      <Text style={styles.title}>{name}</Text>
      <View style={styles.options}>
        {Object.entries(options).map(([optionName, applyOption]) => (
          <Pressable
            key={optionName}
            role="button"
            aria-label={`${name}: ${optionName}`}
            style={[styles.option, optionName === lastAppliedName && styles.lastAppliedOption]}
            onPress={() => {
              setLastAppliedName(optionName);
              applyOption();
            }}
          >
            <Text style={styles.text}>{optionName}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** A column beside the app in a wide window, and otherwise a bar beneath it that expands. */
export function DevPanel({
  controls,
  isBesideApp,
}: {
  controls: DevControls;
  isBesideApp: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {!isBesideApp && (
        <Pressable role="button" style={styles.toggle} onPress={() => setIsExpanded(!isExpanded)}>
          <Text style={styles.title}>{isExpanded ? 'Hide dev panel' : 'Dev panel'}</Text>
        </Pressable>
      )}
      {(isBesideApp || isExpanded) && (
        <ScrollView
          style={!isBesideApp && styles.limitedHeight}
          contentContainerStyle={styles.content}
        >
          {Object.entries(controls).map(([name, options]) => (
            <ControlRow key={name} name={name} options={options} />
          ))}
        </ScrollView>
      )}
    </>
  );
}
