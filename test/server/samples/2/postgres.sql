CREATE TABLE accounts (
    id text NOT NULL,
    role text NOT NULL,
    email text NOT NULL,
    "passwordHash" text NOT NULL,
    "inviteCode" text,
    "trialStart" text NOT NULL,
    "premiumUntil" text
);
CREATE TABLE "appliedChanges" (
    "accountId" text NOT NULL,
    id text NOT NULL
);
CREATE TABLE counter (
    seq bigint NOT NULL,
    epoch text NOT NULL,
    secret text NOT NULL
);
CREATE TABLE "giftCodes" (
    "codeHash" text NOT NULL,
    days integer NOT NULL,
    "redeemedBy" text
);
CREATE TABLE migrations (
    version integer NOT NULL
);
CREATE TABLE "pastEpochs" (
    epoch text NOT NULL,
    "lastSeq" bigint NOT NULL
);
CREATE TABLE records (
    id text NOT NULL,
    entity text NOT NULL,
    "farmId" text,
    "ownerId" text,
    "adviserId" text,
    seq bigint NOT NULL,
    data text NOT NULL,
    stamps text NOT NULL
);
CREATE TABLE "resetCodes" (
    "accountId" text NOT NULL,
    "codeHash" text NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE sessions (
    "tokenHash" text NOT NULL,
    "accountId" text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE tries (
    "keyHash" text NOT NULL,
    count integer NOT NULL,
    "expiresAt" text NOT NULL
);
INSERT INTO accounts VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', 'adviser', 'adviser1@example.com', '$argon2id$v=19$m=19456,t=2,p=1$sKQW3yoESTu69UUN451JNw$VQCG5BJqXEnBzMfDW0RCYCeirxnqb9ro7G9xYWzXVHo', 'JSD9LK', '2027-01-06T08:28:00.176Z', NULL);
INSERT INTO accounts VALUES ('40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'owner', 'owner2@example.com', '$argon2id$v=19$m=19456,t=2,p=1$r2KqYzp5tYx8UxSM/5xxdA$m6tULM4wdgUTp2x1U5Qv6JHKIRxXjhFqNcHF+RISD5I', NULL, '2027-01-06T08:28:00.310Z', NULL);
INSERT INTO "appliedChanges" VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', '0fcee4c9-127a-4ef6-9bf1-da94632a5eec');
INSERT INTO "appliedChanges" VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', 'd147e69a-c67e-45b6-9d1e-ec937820f37f');
INSERT INTO "appliedChanges" VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', '9bead01e-5976-49c4-bcc2-190dfa540c4a');
INSERT INTO "appliedChanges" VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', 'ec2bbf46-1422-4225-92a7-b49c289cea46');
INSERT INTO "appliedChanges" VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', '4f87cf64-11bd-4cbd-8ec8-91b1ffda1eb8');
INSERT INTO "appliedChanges" VALUES ('40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', '5bbfcd2a-0d2c-440f-82da-e66f000d474f');
INSERT INTO counter VALUES (11, '6333aad0c097b9d2', '736602d7ce1daa8e5c451cba1ba6557d71e325343fb1885bf420b0959f52c308');
INSERT INTO "giftCodes" VALUES ('OLiWfq0D1NEn8iA44H86puPSzFKHDS7l8Z6UMaBDNg8', 30, NULL);
INSERT INTO migrations VALUES (1);
INSERT INTO migrations VALUES (2);
INSERT INTO "pastEpochs" VALUES ('1e4e948c-c0db-4cc2-a541-37c9ae19fd0b', 0);
INSERT INTO records VALUES ('2435ed2c-f56b-4519-9b95-e40a72334374', 'farm', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 4, '{"id":"2435ed2c-f56b-4519-9b95-e40a72334374","updatedAt":"2027-01-06T08:28:00.397Z","deletedAt":null,"ownerId":"40a6d32b-8a2a-4dec-92a8-19b4ae2a260c","adviserId":"daadbfac-f6d6-420c-9a30-381710499a8b","name":"La Esperanza","lat":null,"lng":null,"crop":"","hectares":null,"contactName":"","contactPhone":"","createdAt":"2027-01-06T08:28:00.397Z"}', '{}');
INSERT INTO records VALUES ('40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'user', NULL, '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', NULL, 4, '{"id":"40a6d32b-8a2a-4dec-92a8-19b4ae2a260c","updatedAt":"2027-01-06T08:28:00.310Z","deletedAt":null,"name":"owner 2","phone":"","voiceAssistant":false}', '{}');
INSERT INTO records VALUES ('daadbfac-f6d6-420c-9a30-381710499a8b', 'user', NULL, NULL, 'daadbfac-f6d6-420c-9a30-381710499a8b', 4, '{"id":"daadbfac-f6d6-420c-9a30-381710499a8b","updatedAt":"2027-01-06T08:28:00.176Z","deletedAt":null,"name":"Ana Muñoz","phone":"+573001234567","voiceAssistant":false}', '{}');
INSERT INTO records VALUES ('a16f7ffa-a8f4-41ce-b00a-1ee1963e50d2', 'visit', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 5, '{"id":"a16f7ffa-a8f4-41ce-b00a-1ee1963e50d2","updatedAt":"2027-01-06T08:28:00.426Z","deletedAt":null,"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","adviserId":"daadbfac-f6d6-420c-9a30-381710499a8b","placeId":null,"scheduledFor":"2027-01-04","status":"done","rescheduledTo":null,"transcript":"diagnosis leaf rust, between us he never sprays, buy 2 liters fungicide","language":"en","structuring":"ready","draft":{"rows":[],"sortedLength":0},"diagnosis":"Leaf rust","recommendations":[],"correctedAt":null}', '{}');
INSERT INTO records VALUES ('9d4962d6-81d2-448b-bd74-6c346b97f686', 'plot', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 6, '{"id":"9d4962d6-81d2-448b-bd74-6c346b97f686","updatedAt":"2027-01-06T08:28:00.448Z","deletedAt":null,"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","name":"North slope","hectares":null,"crop":null}', '{}');
INSERT INTO records VALUES ('e7da657b-e0d1-4f96-a768-53d06b440c30', 'storehouse', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 7, '{"id":"e7da657b-e0d1-4f96-a768-53d06b440c30","updatedAt":"2027-01-06T08:28:00.459Z","deletedAt":null,"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","name":"Barn","notes":null}', '{}');
INSERT INTO records VALUES ('dfdc7046-86a7-4e72-919e-b7f2803194d2', 'purchaseItem', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 8, '{"id":"dfdc7046-86a7-4e72-919e-b7f2803194d2","updatedAt":"2027-01-06T08:28:00.486Z","deletedAt":null,"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","visitId":"a16f7ffa-a8f4-41ce-b00a-1ee1963e50d2","position":0,"product":"fungicide","quantity":2,"unit":"liter","boughtAt":null}', '{}');
INSERT INTO records VALUES ('66f356ed-e4b2-41c6-af0b-aa5c3df27a8e', 'photo', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 10, '{"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","placeId":null,"tags":[],"note":null,"id":"66f356ed-e4b2-41c6-af0b-aa5c3df27a8e","uploaderId":"40a6d32b-8a2a-4dec-92a8-19b4ae2a260c","remoteUrl":"/photos/66f356ed-e4b2-41c6-af0b-aa5c3df27a8e","takenAt":"2027-01-06T08:28:00.536Z","updatedAt":"2027-01-06T08:28:00.536Z","deletedAt":null}', '{}');
INSERT INTO records VALUES ('3111307e-13b3-45a3-bcaf-01b4fe4d4ac3', 'task', '2435ed2c-f56b-4519-9b95-e40a72334374', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', 'daadbfac-f6d6-420c-9a30-381710499a8b', 11, '{"id":"3111307e-13b3-45a3-bcaf-01b4fe4d4ac3","updatedAt":"2027-01-06T08:28:00.571Z","deletedAt":null,"farmId":"2435ed2c-f56b-4519-9b95-e40a72334374","visitId":"a16f7ffa-a8f4-41ce-b00a-1ee1963e50d2","placeId":null,"title":"Fumigate","dueDate":"2027-01-19","recurrence":"none","status":"could_not","reason":"Llovió","seriesId":null,"previousId":null,"dayOfMonth":null}', '{"created":"2027-01-06T08:28:00.502Z","status":"2027-01-06T08:28:00.571Z","reason":"2027-01-06T08:28:00.571Z"}');
INSERT INTO sessions VALUES ('VpfU45LSDgli3gOipeRyuvtlDOZJawfG1JdbKbRUrHA', 'daadbfac-f6d6-420c-9a30-381710499a8b', '2027-01-06T08:28:00.230Z');
INSERT INTO sessions VALUES ('x8cp-NnG0uyfGAb7oJNbjoiz9R2GTLetmG8WPPMgsVU', '40a6d32b-8a2a-4dec-92a8-19b4ae2a260c', '2027-01-06T08:28:00.357Z');
INSERT INTO tries VALUES ('ES5sf3n3SEDsA-SgoVOtt2F0BdLUKE9FstiDz5W6YwE', 0, '2027-01-06T08:43:00.166Z');
INSERT INTO tries VALUES ('ED9XteY-E0oVMJrKT8JV5MXJLccoFRWsbdWsfCOWHrA', 0, '2027-01-06T08:43:00.158Z');
INSERT INTO tries VALUES ('UsK6I5YHmCjIo2Mm3FG1u-RA7aqvqUWOAZPI27oNYOg', 2, '2027-01-06T08:43:00.173Z');
INSERT INTO tries VALUES ('0t4phZWYs8ASJDHYu_OcFjK5zY2Ifppzn2A__kr1V7o', 0, '2027-01-06T08:43:00.299Z');
INSERT INTO tries VALUES ('YYP6AjgAWsxavpSuGEay_3hg1yqYzQ85pIM02ntUz44', 0, '2027-01-06T08:43:00.289Z');
INSERT INTO tries VALUES ('9GYxL4UKAr467-j1ER2NJrYK5qYnkIPVbYqP5R9kacE', 0, '2027-01-06T08:43:00.384Z');
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY accounts
    ADD CONSTRAINT "accounts_inviteCode_key" UNIQUE ("inviteCode");
ALTER TABLE ONLY accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY "appliedChanges"
    ADD CONSTRAINT "appliedChangesKey" PRIMARY KEY ("accountId", id);
ALTER TABLE ONLY "giftCodes"
    ADD CONSTRAINT "giftCodes_pkey" PRIMARY KEY ("codeHash");
ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY "pastEpochs"
    ADD CONSTRAINT "pastEpochs_pkey" PRIMARY KEY (epoch);
ALTER TABLE ONLY records
    ADD CONSTRAINT records_pkey PRIMARY KEY (id);
ALTER TABLE ONLY "resetCodes"
    ADD CONSTRAINT "resetCodes_pkey" PRIMARY KEY ("accountId");
ALTER TABLE ONLY sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY tries
    ADD CONSTRAINT tries_pkey PRIMARY KEY ("keyHash");
CREATE INDEX "farmsByParties" ON records USING btree ("ownerId", "adviserId") WHERE (entity = 'farm'::text);
CREATE INDEX "peopleBySeq" ON records USING btree (seq) WHERE (entity = 'user'::text);
CREATE INDEX "recordsByAdviser" ON records USING btree ("adviserId", seq);
CREATE INDEX "recordsByOwner" ON records USING btree ("ownerId", seq);
CREATE INDEX "sessionsByAccount" ON sessions USING btree ("accountId");
CREATE INDEX "triesByExpiry" ON tries USING btree ("expiresAt");
ALTER TABLE ONLY "appliedChanges"
    ADD CONSTRAINT "appliedChanges_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY "resetCodes"
    ADD CONSTRAINT "resetCodes_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY sessions
    ADD CONSTRAINT "sessions_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES accounts(id) ON DELETE CASCADE;
