import { FieldFrame, useFormField } from '@components/form';
import { Chips } from '@components/ui';
import { routeOf } from '#rules/prescribing/lines.js';
import { ROUTES, routesOf } from '#rules/prescribing/vocabulary.js';
import { useLineWording } from '../useLineWording';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

/** Shown only for a form that has more than one route. */
function Route({ index }) {
  const { line, field } = useLine(index);
  const { name, label } = field('route');
  const { error, setValue } = useFormField(name);
  const routes = useLineWording()
    .optionsOf(ROUTES)
    .filter(({ value }) => routesOf(line.form).includes(value));
  if (routes.length < 2) return null;
  return (
    <FieldFrame label={label} error={error}>
      <Chips label={label} options={routes} value={routeOf(line)} onChange={setValue} />
    </FieldFrame>
  );
}

export const RouteField = typedFirst({ shows: ['route'], reads: ['form'] }, Route);
