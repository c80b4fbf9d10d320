import { sql } from 'kysely';

/** Gives a provider `count` patients at once, named from "Patient 0001" on. */
export const addPatients = ({ db }, provider, count) =>
  sql`
    with added as (
      insert into patients (id, full_name, search_name, birth_date, sex, allergies, phone_verified)
      select gen_random_uuid(), 'Patient ' || number, 'patient ' || number, '1990-05-14', 'female', '', true
      from generate_series(1, ${count}::integer) as serial, to_char(serial, 'FM0000') as number
      returning id, search_name
    )
    insert into care_links (provider_id, patient_id, search_name)
    select ${provider.id}, id, search_name from added`.execute(db);
