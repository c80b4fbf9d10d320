-- The platform's own certificate, and one for each name that a prescriber has signed under.
create table certificates (
  holder text not null,
  name text not null,
  certificate bytea not null,
  sealed_key bytea not null,
  primary key (holder, name)
);
