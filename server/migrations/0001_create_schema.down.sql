DROP TABLE mail_outbox, orders, credit_transactions, jobs, models, sessions, sign_in_codes, users, installation;
