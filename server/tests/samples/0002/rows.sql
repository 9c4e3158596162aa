INSERT INTO public.companies (id, code, name, active, digital_tickets_enabled, api_key_hash, created_at) VALUES
	('21b4e6ef-69ec-40f8-9413-68c65099d5fd', 'SAMPLE', 'Sample', true, false, '\xd4b9e3f94e962b204ad27798a1943d222961124d542794c3de3b733e89103a1a', '2027-01-10 22:57:23.44276+00');

INSERT INTO public.drivers (id, company_id, username, email, display_name, truck_number, password_hash, active, language, sync_version, sync_epoch, digest_sent_at, created_at) VALUES
	('9d321d6c-eb5f-4cb5-91a3-2561c50f5ce2', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', 'dana', NULL, 'Ray Ortega', NULL, '$2b$04$8RrPWYeWCJj.JV7fARFsau8wd9DQs8uANhrqKCRqURtg8H8xM3O/e', false, 'es', 2, '14f08206-9857-4ab7-9c56-9d318f8dac0c', NULL, '2027-01-10 22:57:23.801161+00'),
	('311ce638-b78d-4efe-82e8-a56609829e2a', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', 'ray', 'ray@example.com', 'Ray Ortega', NULL, '$2b$04$9rf8w/YQwawacjKqeCF6zeXL4TUU5KzehwBy5yLvvXD83MZTtgytK', true, 'en', 26, '2ffd075b-150c-4ea8-9bcb-20e74af2e85f', NULL, '2027-01-10 22:57:23.721158+00');

INSERT INTO public.deleted_tickets (driver_id, ticket_id, deleted_at) VALUES
	('311ce638-b78d-4efe-82e8-a56609829e2a', '7c58ee8d-3985-4853-873d-f8c7c099b279', '2027-01-10 22:57:24.340332+00');

INSERT INTO public.digital_flag_changes (company_id, changed_at, enabled) VALUES
	('21b4e6ef-69ec-40f8-9413-68c65099d5fd', '2027-01-10 22:57:24.278214+00', true),
	('21b4e6ef-69ec-40f8-9413-68c65099d5fd', '2027-01-10 22:57:24.299201+00', false);

INSERT INTO public.job_runs (name, started_at) VALUES
	('purge_uploads', '2027-01-10 22:57:23.423737+00');

INSERT INTO public.loads (id, company_id, driver_id, load_number, job_name, material, quantity, unit, pickup_name, pickup_address, pickup_lat, pickup_lng, delivery_name, delivery_address, delivery_lat, delivery_lng, scheduled_at, dispatch_note, contact_note, contact_phone, truck_number, status, cancel_reason, loaded_at, delivered_at, updated_at) VALUES
	('e40769b6-5b08-4e59-bfe9-73fe0c5c9d10', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'L-1', 'Highway 89', 'Road base', 24.0000, 'ton', 'North Pit', '1200 Quarry Rd', 40, -112, 'Yard', '45 Frontage Rd', 41, -112, '2027-01-11 14:30:00+00', NULL, NULL, NULL, NULL, 'delivered', NULL, '2027-01-10 22:57:23.921109+00', '2027-01-10 22:57:23.939887+00', '2027-01-10 22:57:23.940811+00'),
	('1fcf750a-6dcc-4665-8cb1-c563f9cf7bb1', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'L-2', 'Highway 89', 'Road base', 24.0000, 'ton', 'North Pit', '1200 Quarry Rd', 40, -112, 'Yard', '45 Frontage Rd', 41, -112, '2027-01-11 14:30:00+00', NULL, NULL, NULL, NULL, 'cancelled', 'Rained out', NULL, NULL, '2027-01-10 22:57:23.95119+00'),
	('875117cb-2130-4fe8-923c-7a525026c418', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '9d321d6c-eb5f-4cb5-91a3-2561c50f5ce2', 'L-3', 'Highway 89', 'Road base', 24.0000, 'ton', 'North Pit', '1200 Quarry Rd', 40, -112, 'Yard', '45 Frontage Rd', 41, -112, '2027-01-11 14:30:00+00', NULL, NULL, NULL, NULL, 'assigned', NULL, NULL, NULL, '2027-01-10 22:57:23.962597+00'),
	('aba22e3a-344c-4523-8b7a-aa5fbb55655d', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'L-4', 'Highway 89', 'Road base', 24.0000, 'ton', 'North Pit', '1200 Quarry Rd', 40, -112, 'Yard', '45 Frontage Rd', 41, -112, '2027-01-11 14:30:00+00', 'Tarp the load.', NULL, NULL, NULL, 'assigned', NULL, NULL, NULL, '2027-01-10 22:57:23.976122+00');

INSERT INTO public.load_assignments (load_id, driver_id, sync_version) VALUES
	('e40769b6-5b08-4e59-bfe9-73fe0c5c9d10', '311ce638-b78d-4efe-82e8-a56609829e2a', 10),
	('1fcf750a-6dcc-4665-8cb1-c563f9cf7bb1', '311ce638-b78d-4efe-82e8-a56609829e2a', 11),
	('875117cb-2130-4fe8-923c-7a525026c418', '311ce638-b78d-4efe-82e8-a56609829e2a', 13),
	('875117cb-2130-4fe8-923c-7a525026c418', '9d321d6c-eb5f-4cb5-91a3-2561c50f5ce2', 1),
	('aba22e3a-344c-4523-8b7a-aa5fbb55655d', '311ce638-b78d-4efe-82e8-a56609829e2a', 15);

INSERT INTO public.tickets (id, company_id, driver_id, revision, kind, load_id, load_number, ticket_number, gross_tons, tare_tons, net_tons, material, pickup_text, delivery_text, note, digital, signature_name, truck_number, photo_keys, missing_photo_keys, captured_at, family_id, corrects_ticket_id, corrected_by_ticket_id, status, submitted_at, reviewed_at, reject_reason, updated_at, sync_version) VALUES
	('a623dcb5-7267-4071-8af4-72cb12b576e1', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 1, 'scheduled', 'e40769b6-5b08-4e59-bfe9-73fe0c5c9d10', 'L-1', '00481', 39.9800, 14.3595, 25.6205, NULL, NULL, NULL, NULL, false, NULL, '14', '{6ece6dd1-048b-4730-b436-c4e54aa063a3}', '{}', '2027-01-10 22:57:24.004556+00', 'a623dcb5-7267-4071-8af4-72cb12b576e1', NULL, 'b48fac36-552b-437d-9696-db5f7502c911', 'rejected', '2027-01-10 22:57:24.062857+00', '2027-01-10 22:57:24.212788+00', 'Replaced by the approved ticket 00481.', '2027-01-10 22:57:24.213334+00', 22),
	('b48fac36-552b-437d-9696-db5f7502c911', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 1, 'scheduled', 'e40769b6-5b08-4e59-bfe9-73fe0c5c9d10', 'L-1', '00481', NULL, NULL, 25.5000, NULL, NULL, NULL, NULL, false, NULL, NULL, '{b36e48fe-3923-4621-9ce7-28b6be8bb9e4}', '{}', '2027-01-10 22:57:24.135938+00', 'a623dcb5-7267-4071-8af4-72cb12b576e1', 'a623dcb5-7267-4071-8af4-72cb12b576e1', NULL, 'approved', '2027-01-10 22:57:24.194576+00', '2027-01-10 22:57:24.212765+00', NULL, '2027-01-10 22:57:24.213793+00', 22),
	('42386dfc-dea7-4845-973d-64f17bf08be0', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 1, 'unscheduled', NULL, NULL, 'T-f6c8955144', NULL, NULL, NULL, NULL, 'Cantera Peñón', 'O''Neil yard', '=1+1 "wet"
🚚 \', false, NULL, NULL, '{d34097e4-27f7-4908-813a-dd2c248fc142}', '{}', '2027-01-10 22:57:24.220534+00', '42386dfc-dea7-4845-973d-64f17bf08be0', NULL, NULL, 'rejected', '2027-01-10 22:57:24.253695+00', '2027-01-10 22:57:24.264882+00', 'Not readable', '2027-01-10 22:57:24.266336+00', 25),
	('7b5965dc-ccee-42f4-a219-c696d70b83e4', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 1, 'unscheduled', NULL, NULL, 'T-f0de776534', NULL, NULL, NULL, 'Sand', NULL, NULL, NULL, true, 'Ray Ortega', NULL, '{}', '{}', '2027-01-10 22:57:24.284282+00', '7b5965dc-ccee-42f4-a219-c696d70b83e4', NULL, NULL, 'submitted', '2027-01-10 22:57:24.289559+00', NULL, NULL, '2027-01-10 22:57:24.289559+00', 26),
	('2390ee2c-d9fb-428f-ba9f-bc0baddaf2c6', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 1, 'unscheduled', NULL, NULL, 'T-6f5877d00c', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, NULL, NULL, '{d37a7775-53bb-4e55-9039-62345fc36c9b,61556970-db65-42f9-990a-bf5861ac1f59}', '{61556970-db65-42f9-990a-bf5861ac1f59}', '2027-01-10 22:57:24.30421+00', '2390ee2c-d9fb-428f-ba9f-bc0baddaf2c6', NULL, NULL, 'uploading', NULL, NULL, NULL, '2027-01-10 22:57:24.325821+00', NULL);

INSERT INTO public.messages (id, company_id, driver_id, load_id, load_number, ticket_id, kind, params, title, body, sent_at, read_at, digested_at, sync_version) VALUES
	('9da1111c-f885-471b-8114-5d2bc9e397fe', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'e40769b6-5b08-4e59-bfe9-73fe0c5c9d10', 'L-1', NULL, 'load_assigned', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-1", "scheduledAt": "2027-01-11T14:30:00Z"}', 'New load L-1', 'Road base, 24 tons.', '2027-01-10 22:57:23.862855+00', NULL, NULL, 2),
	('79147424-e951-4ce5-9228-2e2d44e96d94', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', '1fcf750a-6dcc-4665-8cb1-c563f9cf7bb1', 'L-2', NULL, 'load_assigned', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-2", "scheduledAt": "2027-01-11T14:30:00Z"}', 'New load L-2', 'Road base, 24 tons.', '2027-01-10 22:57:23.880316+00', NULL, NULL, 4),
	('15d84d08-eb69-4546-82e4-7fef07147bcc', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', '875117cb-2130-4fe8-923c-7a525026c418', 'L-3', NULL, 'load_assigned', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-3", "scheduledAt": "2027-01-11T14:30:00Z"}', 'New load L-3', 'Road base, 24 tons.', '2027-01-10 22:57:23.895576+00', NULL, NULL, 6),
	('f9077bc3-3684-419e-bf63-9b75e19b68ad', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'aba22e3a-344c-4523-8b7a-aa5fbb55655d', 'L-4', NULL, 'load_assigned', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-4", "scheduledAt": "2027-01-11T14:30:00Z"}', 'New load L-4', 'Road base, 24 tons.', '2027-01-10 22:57:23.908216+00', NULL, NULL, 8),
	('e063b682-5c5f-4abd-b6b4-3db12aabb9c6', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', '1fcf750a-6dcc-4665-8cb1-c563f9cf7bb1', 'L-2', NULL, 'load_cancelled', '{"reason": "Rained out", "loadNumber": "L-2"}', 'Load L-2 cancelled', 'Dispatch cancelled this load. Rained out', '2027-01-10 22:57:23.952218+00', NULL, NULL, 12),
	('203686ef-797f-489f-afe9-52aca03e3d6c', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', '875117cb-2130-4fe8-923c-7a525026c418', 'L-3', NULL, 'load_reassigned', '{"loadNumber": "L-3"}', 'Load L-3 reassigned', 'Another driver has this load now.', '2027-01-10 22:57:23.966656+00', NULL, NULL, 14),
	('d19c02f7-9917-4faa-a2e1-c8beb67cc416', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '9d321d6c-eb5f-4cb5-91a3-2561c50f5ce2', '875117cb-2130-4fe8-923c-7a525026c418', 'L-3', NULL, 'load_assigned', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-3", "scheduledAt": "2027-01-11T14:30:00Z"}', 'New load L-3', 'Road base, 24 tons.', '2027-01-10 22:57:23.967586+00', NULL, NULL, 2),
	('2eaeb8f9-7be6-4759-b9bd-10a5e8b761ff', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'aba22e3a-344c-4523-8b7a-aa5fbb55655d', 'L-4', NULL, 'load_changed', '{"unit": "ton", "material": "Road base", "quantity": 24.0, "loadNumber": "L-4", "scheduledAt": "2027-01-11T14:30:00Z"}', 'Load L-4 changed', 'Road base, 24 tons. Check the details.', '2027-01-10 22:57:23.97762+00', NULL, NULL, 16),
	('47c661af-edf1-4b7d-9d4a-c4335af09654', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', 'aba22e3a-344c-4523-8b7a-aa5fbb55655d', 'L-4', NULL, 'written', '{}', 'Gate', 'Use the north gate.', '2027-01-10 22:57:23.992216+00', '2027-01-10 22:57:23.997493+00', NULL, 18),
	('9c455fb9-e004-4d30-a0d5-a62cc5f4cb06', '21b4e6ef-69ec-40f8-9413-68c65099d5fd', '311ce638-b78d-4efe-82e8-a56609829e2a', NULL, NULL, '42386dfc-dea7-4845-973d-64f17bf08be0', 'ticket_rejected', '{"reason": "Not readable", "ticketNumber": "T-f6c8955144"}', 'Ticket T-f6c8955144 rejected', 'Dispatch rejected this ticket. Not readable', '2027-01-10 22:57:24.26531+00', NULL, NULL, 24);

INSERT INTO public.outbox_mails (id, recipient, subject, body, attempt_count, next_attempt_at, expires_at) VALUES
	('c854cd79-66f0-43b9-bbbc-7bfb8d9c6a84', 'ray@example.com', 'Your Haulslip account / Su cuenta de Haulslip', 'Hello Ray Ortega,

Sample set up your Haulslip account. Sign in to the app with:

Company code: SAMPLE
Username: ray

Ask your dispatcher for your password, or reset it from the sign-in screen.

---

Hola, Ray Ortega:

Sample creó su cuenta de Haulslip. Inicie sesión en la app con:

Código de la empresa: SAMPLE
Usuario: ray

Pida su contraseña al despacho o restablézcala desde la pantalla de inicio de sesión.
', 0, '2027-01-10 22:57:23.725216+00', '2027-01-13 22:57:23.723269+00'),
	('8ab41406-8a23-468f-bdb2-676f69981382', 'ray@example.com', 'Your Haulslip reset code', 'Your code is 026954

Type it in the app within 15 minutes to choose a new password.
If you did not ask for it, ignore this message. Your password stays the same.
', 0, '2027-01-10 22:57:24.365628+00', '2027-01-10 23:12:24.365469+00');

INSERT INTO public.reset_codes (driver_id, code_hash, attempt_count, expires_at) VALUES
	('311ce638-b78d-4efe-82e8-a56609829e2a', '\xb58f9b768d42ff4ba75435fc6078700c021a1c9170fde2187d5640c3ace35481', 0, '2027-01-10 23:12:24.364681+00');

INSERT INTO public.sessions (id, driver_id, push_token, created_at, expires_at) VALUES
	('c2f4738b-46fd-4349-8e8e-66b939306e4a', '9d321d6c-eb5f-4cb5-91a3-2561c50f5ce2', NULL, '2027-01-10 22:57:23.814439+00', '2027-04-10 22:57:23.814238+00'),
	('59253153-bf44-4dd6-9863-dca88780ecb6', '311ce638-b78d-4efe-82e8-a56609829e2a', 'f5cf31e6-15ea-4e00-ad1c-b14b79423647', '2027-01-10 22:57:23.772348+00', '2027-04-10 22:57:23.771479+00');

INSERT INTO public.throttles (key_hash, attempt_count, expires_at) VALUES
	('\x6a935040c1a7af90bf2ef9dcd0e4445d1b61091c28e47b979c3fd499c1279de2', 1, '2027-01-10 23:57:24.358728+00');

INSERT INTO public.ticket_photos (ticket_id, key, file_path) VALUES
	('a623dcb5-7267-4071-8af4-72cb12b576e1', '6ece6dd1-048b-4730-b436-c4e54aa063a3', '2027-01-10/81555c3b1548473dba89c1aae81b0b7f.jpg'),
	('b48fac36-552b-437d-9696-db5f7502c911', 'b36e48fe-3923-4621-9ce7-28b6be8bb9e4', '2027-01-10/bc616bdbb96f4f7a9a448c772fab2b03.jpg'),
	('42386dfc-dea7-4845-973d-64f17bf08be0', 'd34097e4-27f7-4908-813a-dd2c248fc142', '2027-01-10/15a01b6064d6448c8501d390c5bed721.jpg'),
	('2390ee2c-d9fb-428f-ba9f-bc0baddaf2c6', 'd37a7775-53bb-4e55-9039-62345fc36c9b', '2027-01-10/3274d468e3074453a7320660845c0a01.jpg');
