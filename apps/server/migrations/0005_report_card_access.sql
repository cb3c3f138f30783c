GRANT SELECT, INSERT, DELETE ON report_cards, report_card_grades TO app_user;
