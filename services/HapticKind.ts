/**
 * - `selection`: a value or a choice changed by one step.
 * - `impact`: a tap on the tempo pad, a Like, or a gesture that started or crossed its threshold.
 * - `success`: a capture or a generation finished.
 */
export type HapticKind = 'selection' | 'impact' | 'success';
