CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`is_vat_registered` integer NOT NULL,
	`vat_number` text NOT NULL,
	`show_vat_number` integer NOT NULL,
	`default_vat_rate_percent` real NOT NULL,
	`logo_path` text,
	`accreditations` text NOT NULL,
	`brand_color` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `engineers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`qualification` text NOT NULL,
	`saved_signature` text
);
--> statement-breakpoint
CREATE TABLE `equipment` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`serial` text NOT NULL,
	`calibration_date` text,
	`calibration_cert_ref` text NOT NULL,
	`wme_thresholds` text,
	`relative_thresholds` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `phrases` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_items` (
	`id` text PRIMARY KEY NOT NULL,
	`description` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_pence` integer NOT NULL,
	`vat_applies` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`wording` text NOT NULL,
	`terms` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `airflow_readings` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`fan_id` text NOT NULL,
	`location` text NOT NULL,
	`room_kind` text NOT NULL,
	`direction` text NOT NULL,
	`required_lps` real,
	`measured_lps` real,
	`background_lps` real,
	`input_unit` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cost_lines` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`description` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_pence` integer NOT NULL,
	`vat_applies` integer NOT NULL,
	`quantity_thousandths` integer NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `defects` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`room_id` text,
	`exterior_element` text,
	`cause` text,
	`description` text NOT NULL,
	`action` text NOT NULL,
	`severity` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `document_equipment` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`serial` text NOT NULL,
	`calibration_date` text,
	`calibration_cert_ref` text NOT NULL,
	`wme_thresholds` text,
	`relative_thresholds` text,
	`archived` integer NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `fans` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`room_id` text,
	`equipment_id` text,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`location` text NOT NULL,
	`install_type` text NOT NULL,
	`system` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`room_id` text,
	`defect_id` text,
	`file_path` text NOT NULL,
	`print_image_path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`caption` text NOT NULL,
	`annotations` text NOT NULL,
	`taken_at` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`room_id` text NOT NULL,
	`equipment_id` text,
	`location` text NOT NULL,
	`value` real NOT NULL,
	`scale` text NOT NULL,
	`height_mm` real,
	`material` text NOT NULL,
	`taken_at` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`storey` integer NOT NULL,
	`plan` text,
	`placement` text,
	`air` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`signer_name` text NOT NULL,
	`image_path` text NOT NULL,
	`signed_at` text NOT NULL,
	`strokes` text NOT NULL,
	`signed_template` text,
	`editable_fields` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `treatments` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`room_id` text,
	`area` text NOT NULL,
	`method` text NOT NULL,
	`product` text NOT NULL,
	`length_m` real,
	`replaster_height_m` real,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `autosaves` (
	`document_id` text PRIMARY KEY NOT NULL,
	`schema_version` integer NOT NULL,
	`document` text,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`reference` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`revision` integer NOT NULL,
	`original_id` text NOT NULL,
	`save_token` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`issued_at` text,
	`voided_at` text,
	`void_reason` text NOT NULL,
	`customer_name` text NOT NULL,
	`customer_phone` text NOT NULL,
	`customer_email` text NOT NULL,
	`property_line1` text NOT NULL,
	`property_line2` text NOT NULL,
	`town` text NOT NULL,
	`postcode` text NOT NULL,
	`lat` real,
	`lng` real,
	`property_type` text NOT NULL,
	`inspection_date` text NOT NULL,
	`vat_rate_percent` real NOT NULL,
	`cover_photo_id` text,
	`meter_id` text,
	`instrument_id` text,
	`findings` text NOT NULL,
	`recommendations` text NOT NULL,
	`damp_types` text NOT NULL,
	`inspection` text NOT NULL,
	`outside_air` text NOT NULL,
	`exterior_checklist` text NOT NULL,
	`certificate` text NOT NULL,
	`ventilation` text NOT NULL,
	`issued_pdf` text,
	`issued_branding` text
);
--> statement-breakpoint
CREATE INDEX `documents_list` ON `documents` (`updated_at`,`id`,`type`,`status`,`search_text`);--> statement-breakpoint
CREATE INDEX `documents_reference` ON `documents` (`reference`);--> statement-breakpoint
CREATE INDEX `documents_revisions` ON `documents` (`original_id`,`revision`);--> statement-breakpoint
CREATE TABLE `changed_records` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_references` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`path` text NOT NULL,
	PRIMARY KEY(`kind`, `id`, `path`)
);
--> statement-breakpoint
CREATE INDEX `file_references_path` ON `file_references` (`path`);--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `unreferenced_files` (
	`path` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_conflicts` (
	`conflict_id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`detail` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`device_id` text,
	`account_token` text,
	`last_synced_at` text,
	`is_restored` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_versions` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`version_id` text NOT NULL,
	`vector` text NOT NULL,
	`edit` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
