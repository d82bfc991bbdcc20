import { useState, type ReactElement } from 'react';
import { parseDecimal } from '../../domain/format/numbers';
import { calculateSwingRhythm } from '../../domain/golf/swingTempo';
import { formatSwingRatio, KIND_NOUNS } from '../../domain/golf/swingText';
import {
  manualSwingSchema,
  SWING_COUNT,
  type SwingKind,
  type SwingMeasure,
  type SwingSample,
} from '../../model/swing';
import { useSaveMeasure } from '../../stores/golf/useSaveMeasure';
import { Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { Button } from '../Button';
import { NumberField } from '../NumberField';
import { Sheet } from '../Sheet';
import { StatisticRow } from '../StatisticRow';

type Field = keyof SwingSample;

const FIELDS: { field: Field; label: string }[] = [
  { field: 'backswingS', label: 'Backswing' },
  { field: 'downswingS', label: 'Downswing' },
];

interface EnterTimesSheetProps {
  kind: SwingKind;
  /** A manual measure to edit. */
  measure?: SwingMeasure;
  onSaved?(measureId: string): void;
  onClose(): void;
}

export function EnterTimesSheet({
  kind,
  measure,
  onSaved,
  onClose,
}: EnterTimesSheetProps): ReactElement {
  const saveMeasure = useSaveMeasure();
  const initialTexts = {
    backswingS: String(measure?.swings[0].backswingS ?? ''),
    downswingS: String(measure?.swings[0].downswingS ?? ''),
  };
  const [texts, setTexts] = useState(initialTexts);
  // A field shows no error while it is being typed in, because "0." is a prefix of a valid time.
  const [isValidated, setIsValidated] = useState({
    backswingS: false,
    downswingS: false,
  });
  const { data: swing, error } = manualSwingSchema.safeParse({
    backswingS: parseDecimal(texts.backswingS),
    downswingS: parseDecimal(texts.downswingS),
  });

  function changeText(field: Field, text: string): void {
    setTexts({ ...texts, [field]: text });
    setIsValidated({ ...isValidated, [field]: false });
  }

  function submitTimes(): void {
    setIsValidated({ backswingS: true, downswingS: true });
    const measureId =
      swing &&
      saveMeasure({
        ...measure,
        method: 'manual',
        kind,
        swings: Array(SWING_COUNT).fill(swing),
      });
    if (measureId) {
      onClose();
      onSaved?.(measureId);
    }
  }

  return (
    <Sheet
      title="Enter times"
      hasUnsavedInput={FIELDS.some(
        ({ field }) => texts[field] !== initialTexts[field],
      )}
      onClose={onClose}
      footer={
        <Button variant="primary" label="See result" onPress={submitTimes} />
      }
    >
      <Row $gap="sm" $align="flex-start" $wrap>
        {FIELDS.map(({ field, label }, index) => (
          <NumberField
            key={field}
            grow
            autoFocus={index === 0}
            label={label}
            value={texts[field]}
            maxLength={5}
            trailing={<Body $color="textSecondary">s</Body>}
            error={
              isValidated[field]
                ? error?.issues.find(({ path }) => path[0] === field)?.message
                : null
            }
            onChangeText={text => changeText(field, text)}
            onBlur={() =>
              setIsValidated({
                ...isValidated,
                [field]: isValidated[field] || texts[field] !== '',
              })
            }
            onSubmitEditing={submitTimes}
          />
        ))}
      </Row>
      <Caption>
        Timed your {KIND_NOUNS[kind]} with another device? Copy its two times
        here.
      </Caption>
      <StatisticRow
        statistics={[
          { value: swing ? formatSwingRatio(swing) : '–', label: 'ratio' },
          {
            value: swing
              ? String(calculateSwingRhythm({ ...swing, kind }).bpm)
              : '–',
            label: 'BPM',
          },
        ]}
      />
    </Sheet>
  );
}
