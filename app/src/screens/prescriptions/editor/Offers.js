import { Chip, Row } from '@components/ui';

/** Ways to fill the field above with one tap. Each offer is `{title, onPress}`. */
export const Offers = ({ label, offers }) =>
  offers.length > 0 && (
    <Row wrap gap="sm" role="group" aria-label={label}>
      {offers.map((offer, at) => (
        <Chip key={at} {...offer} />
      ))}
    </Row>
  );
