-- Conventions for all migrations:
-- * Triggers fire in name order, so each name starts with a number.
-- * A trigger function that reaches beyond the office's grants is SECURITY DEFINER with a pinned search_path.
-- * Query functions have SQL-standard bodies, which are bound at creation and inlined by the planner.
-- * Refusals use the FF error codes listed in docs/back-office.md.

CREATE DOMAIN e164_phone AS text CHECK (VALUE ~ '^\+[1-9][0-9]{6,14}$');

-- The only source of time for business data.
CREATE FUNCTION get_current_time() RETURNS timestamptz LANGUAGE sql STABLE RETURN now();

-- PostgreSQL resolves a repeated midnight (America/Havana in autumn) to the later instant; the CASE
-- selects the earlier one.
CREATE FUNCTION get_day_start(local_date date, time_zone text) RETURNS timestamptz LANGUAGE sql STABLE
RETURN timezone(time_zone, local_date::timestamp) - CASE
  WHEN timezone(time_zone, timezone(time_zone, local_date::timestamp) - interval '1 hour')::date = local_date
  THEN interval '1 hour'
  ELSE interval '0'
END;

CREATE TABLE supplier_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL CHECK (btrim(name) <> ''),
  -- The ISO 3166 regions that have a telephone numbering plan. Any other value would block every sign-in.
  country_code text NOT NULL CHECK (country_code = ANY ('{
    AC,AD,AE,AF,AG,AI,AL,AM,AO,AR,AS,AT,AU,AW,AX,AZ,BA,BB,BD,BE,BF,BG,BH,BI,BJ,BL,BM,BN,BO,BQ,BR,BS,BT,
    BW,BY,BZ,CA,CC,CD,CF,CG,CH,CI,CK,CL,CM,CN,CO,CR,CU,CV,CW,CX,CY,CZ,DE,DJ,DK,DM,DO,DZ,EC,EE,EG,EH,ER,
    ES,ET,FI,FJ,FK,FM,FO,FR,GA,GB,GD,GE,GF,GG,GH,GI,GL,GM,GN,GP,GQ,GR,GT,GU,GW,GY,HK,HN,HR,HT,HU,ID,IE,
    IL,IM,IN,IO,IQ,IR,IS,IT,JE,JM,JO,JP,KE,KG,KH,KI,KM,KN,KP,KR,KW,KY,KZ,LA,LB,LC,LI,LK,LR,LS,LT,LU,LV,
    LY,MA,MC,MD,ME,MF,MG,MH,MK,ML,MM,MN,MO,MP,MQ,MR,MS,MT,MU,MV,MW,MX,MY,MZ,NA,NC,NE,NF,NG,NI,NL,NO,NP,
    NR,NU,NZ,OM,PA,PE,PF,PG,PH,PK,PL,PM,PR,PS,PT,PW,PY,QA,RE,RO,RS,RU,RW,SA,SB,SC,SD,SE,SG,SH,SI,SJ,SK,
    SL,SM,SN,SO,SR,SS,ST,SV,SX,SY,SZ,TA,TC,TD,TG,TH,TJ,TK,TL,TM,TN,TO,TR,TT,TV,TW,TZ,UA,UG,US,UY,UZ,VA,
    VC,VE,VG,VI,VN,VU,WF,WS,XK,YE,YT,ZA,ZM,ZW
  }')),
  time_zone text NOT NULL,
  currency_code text NOT NULL CHECK (currency_code ~ '^[A-Z]{3}$'),
  office_phone text NOT NULL CHECK (office_phone ~ '^\+?[0-9 ()-]{3,24}$'),
  map_center_lat double precision NOT NULL CHECK (map_center_lat BETWEEN -90 AND 90),
  map_center_lng double precision NOT NULL CHECK (map_center_lng BETWEEN -180 AND 180)
);

-- Only Area/Location names and UTC pass: PostgreSQL reads IST as +02:00 and +05:30 as -05:30.
CREATE FUNCTION validate_time_zone() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_timezone_names WHERE name = NEW.time_zone AND name ~ '^(UTC$|[A-Z]\w+/)') THEN
    RAISE EXCEPTION 'time_zone % is not an IANA name such as Asia/Kolkata', quote_nullable(NEW.time_zone)
      USING ERRCODE = 'FF001';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _100_validate_time_zone BEFORE INSERT OR UPDATE OF time_zone ON supplier_settings
FOR EACH ROW EXECUTE FUNCTION validate_time_zone();

-- LIMIT gives the planner the row count: autovacuum never analyzes a table this small.
CREATE VIEW supplier_calendar AS
SELECT time_zone, timezone(time_zone, get_current_time())::date AS today FROM supplier_settings LIMIT 1;
