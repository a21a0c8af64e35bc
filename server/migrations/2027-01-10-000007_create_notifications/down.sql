DROP FUNCTION notify_change CASCADE;
DROP TABLE device_tokens, notifications, alerts;
