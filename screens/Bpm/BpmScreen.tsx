import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import {
  SegmentedControl,
  type SegmentedOption,
} from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { Gutter } from '../../theme/layout';
import { IdentificationPanel } from './identification/IdentificationPanel';
import { SearchPanel } from './SearchPanel';
import { TapPanel } from './tap/TapPanel';
import { UploadPanel } from './upload/UploadPanel';

type Tool = 'tap' | 'identify' | 'search' | 'upload';

const TOOL_OPTIONS: SegmentedOption<Tool>[] = [
  { value: 'tap', label: 'Tap', icon: 'gesture-tap' },
  { value: 'identify', label: 'Listen', icon: 'microphone-outline' },
  { value: 'search', label: 'Search', icon: 'magnify' },
  { value: 'upload', label: 'Upload', icon: 'tray-arrow-up' },
];

export function BpmScreen(): ReactElement {
  const [tool, setTool] = useState<Tool>('tap');
  const [searchText, setSearchText] = useState('');
  const openTap = (): void => setTool('tap');
  return (
    <Screen isScrollable={false} header={<TabHeader title="BPM" />}>
      <Gutter>
        <SegmentedControl<Tool>
          label="Tool"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={setTool}
        />
      </Gutter>
      {tool === 'tap' && <TapPanel />}
      {tool === 'identify' && (
        <IdentificationPanel
          onOpenTap={openTap}
          onOpenSearch={() => setTool('search')}
        />
      )}
      {tool === 'search' && (
        <SearchPanel text={searchText} onChangeText={setSearchText} />
      )}
      {tool === 'upload' && <UploadPanel onOpenTap={openTap} />}
    </Screen>
  );
}
