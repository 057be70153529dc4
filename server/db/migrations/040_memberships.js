export function up(db) {
  return db.raw(`
    create table memberships (
      community_id uuid not null references communities,
      user_id uuid not null references users,
      role text not null default 'member' check (role in ('admin', 'member')),
      status text not null check (status in ('pending', 'active', 'removed')),
      introduction text not null default '',
      -- Set while a removed member's new request is pending.
      was_removed boolean not null default false,
      joined_at timestamptz(3) not null,
      primary key (community_id, user_id)
    );
    create index on memberships (user_id);
    create index on memberships (community_id, status, role, joined_at, user_id);

    create function update_member_count() returns trigger language plpgsql as $$
    declare
      difference integer := (new.status is not distinct from 'active')::integer
        - (old.status is not distinct from 'active')::integer;
    begin
      update communities set member_count = member_count + difference
        where id = coalesce(new.community_id, old.community_id) and difference <> 0;
      return null;
    end $$;

    create trigger update_member_count after insert or update or delete on memberships
      for each row execute function update_member_count();
  `);
}

export function down(db) {
  return db.raw('drop table memberships; drop function update_member_count');
}
