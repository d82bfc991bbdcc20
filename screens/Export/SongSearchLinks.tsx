import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  STREAMING_SERVICE_NAMES,
  streamingServiceSchema,
  type StreamingService,
} from '../../model/streamingService';
import type { Track } from '../../model/track';
import { SongLinkList } from './SongLinkList';

const SERVICE_OPTIONS = streamingServiceSchema.options.map(value => ({
  value,
  label: STREAMING_SERVICE_NAMES[value],
}));

interface SongSearchLinksProps {
  tracks: Track[];
  initialService: StreamingService;
}

export function SongSearchLinks({
  tracks,
  initialService,
}: SongSearchLinksProps): ReactElement {
  const [service, setService] = useState(initialService);
  return (
    <>
      <SegmentedControl<StreamingService>
        label="Search on"
        options={SERVICE_OPTIONS}
        value={service}
        onChange={setService}
      />
      <SongLinkList tracks={tracks} service={service} />
    </>
  );
}
