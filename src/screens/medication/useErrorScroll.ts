import { useRef, type ComponentRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { MedicationInput } from '../../domain/medicationInput';

/** Scrolls to the topmost invalid field. A field without a tracked offset counts as the top. */
export function useErrorScroll() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetsRef = useRef<Record<string, number>>({});

  function trackOffset(fieldName: keyof MedicationInput) {
    return (event: LayoutChangeEvent) => {
      offsetsRef.current[fieldName] = event.nativeEvent.layout.y;
    };
  }

  function scrollToError(errors: FieldErrors<MedicationInput>) {
    const offsets = Object.keys(errors).map(
      fieldName => offsetsRef.current[fieldName] ?? 0,
    );
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
  }

  return { scrollRef, trackOffset, scrollToError };
}
