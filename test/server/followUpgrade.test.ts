import { expect, test } from "vitest";
import { upgradeDatabase } from "./support/upgradeDatabase";

const pool = await upgradeDatabase(
  17,
  `INSERT INTO cities VALUES (2867714, 'München', 'Bavaria', 'DE', 'Europe/Berlin', 1260391);
   INSERT INTO accounts (id, email)
     SELECT md5(handle)::uuid, handle || '@example.com' FROM unnest(ARRAY['owner', 'stranger', 'approved', 'friend']) AS handle;
   INSERT INTO profiles (id, handle, city_id, units, visibility)
     SELECT id, split_part(email, '@', 1), 2867714, 'km', CASE WHEN email LIKE 'owner@%' THEN 'followers' ELSE 'public' END
     FROM accounts;
   INSERT INTO follows (follower_id, followee_id, state, is_approved)
     SELECT md5(follower)::uuid, md5(followee)::uuid, 'accepted', follower = 'approved'
     FROM (VALUES ('stranger', 'owner'), ('approved', 'owner'), ('friend', 'owner'), ('owner', 'friend'), ('stranger', 'friend'))
       AS pairs (follower, followee);`,
);

test.each([
  ["stranger", "owner", "pending"],
  ["approved", "owner", "accepted"],
  ["friend", "owner", "accepted"],
  ["stranger", "friend", "accepted"],
])(
  "after an upgrade from 1.1.0 in which only owner left public, %s's follow of %s is %s",
  async (follower, followee, state) => {
    const { rows } = await pool.query(
      "SELECT state FROM follows WHERE follower_id = md5($1)::uuid AND followee_id = md5($2)::uuid",
      [follower, followee],
    );

    expect(rows).toEqual([{ state }]);
  },
);
