import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TouchTarget } from '../../components/TouchTarget';
import { useServices } from '../../services/ServicesContext';
import { Footnote } from '../../theme/text';
import { SPACING } from '../../theme/themes';

const LINKS = [
  { label: 'YouTube Terms of Service', url: 'https://www.youtube.com/t/terms' },
  {
    label: 'Google Privacy Policy',
    url: 'https://policies.google.com/privacy',
  },
];

/** YouTube's developer policies require these links. */
export function YoutubeTerms(): ReactElement {
  const { shareService } = useServices();
  return (
    <LinkRow>
      {LINKS.map(({ label, url }) => (
        <TouchTarget
          key={url}
          role="link"
          onPress={() => shareService.openUrl(url)}
        >
          <Footnote $color="accent">{label}</Footnote>
        </TouchTarget>
      ))}
    </LinkRow>
  );
}

const LinkRow = styled.View`
  flex-flow: row wrap;
  justify-content: center;
  column-gap: ${SPACING.lg}px;
`;
