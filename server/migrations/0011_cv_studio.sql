CREATE TYPE cv_method AS ENUM ('keyword_matcher', 'language_model');

CREATE TABLE cv_docs (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    source_text text NOT NULL CONSTRAINT source_text__at_most_50000_characters CHECK (char_length(source_text) <= 50000),
    file_name text CONSTRAINT file_name__at_most_255_characters CHECK (char_length(file_name) <= 255),
    page_count integer CONSTRAINT page_count__at_least_1 CHECK (page_count >= 1),
    job_id text CONSTRAINT job_id__at_most_200_characters CHECK (char_length(job_id) <= 200),
    job_title text NOT NULL CONSTRAINT job_title__at_most_500_characters CHECK (char_length(job_title) <= 500),
    employer text NOT NULL CONSTRAINT employer__at_most_500_characters CHECK (char_length(employer) <= 500),
    advert_text text NOT NULL CONSTRAINT advert_text__at_most_50000_characters CHECK (char_length(advert_text) <= 50000),
    analysis_method cv_method,
    match_score integer NOT NULL CONSTRAINT match_score__between_0_and_100 CHECK (match_score BETWEEN 0 AND 100),
    matched_skills text[] NOT NULL CONSTRAINT matched_skills__at_most_50000_characters CHECK (char_length(array_to_string(matched_skills, ' ')) <= 50000),
    gaps text[] NOT NULL CONSTRAINT gaps__at_most_50000_characters CHECK (char_length(array_to_string(gaps, ' ')) <= 50000),
    gap_details jsonb NOT NULL CONSTRAINT gap_details__at_most_100000_characters CHECK (char_length(gap_details::text) <= 100000),
    generation_method cv_method,
    generated_text text NOT NULL CONSTRAINT generated_text__at_most_50000_characters CHECK (char_length(generated_text) <= 50000),
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON cv_docs FOR EACH ROW EXECUTE FUNCTION write_tombstone('cv_doc');
COMMENT ON COLUMN cv_docs.job_id IS 'Not a foreign key: a draft outlives its advert.';

CREATE TABLE skills (
    name content_title PRIMARY KEY,
    category content_key NOT NULL,
    aliases text[] NOT NULL DEFAULT '{}' CHECK (array_position(aliases, NULL) IS NULL),
    exact_terms text[] NOT NULL DEFAULT '{}' CHECK (array_position(exact_terms, NULL) IS NULL)
);
COMMENT ON TABLE skills IS 'Vocabulary of the CV matcher and of the fact check. An edit applies to the next request.';
COMMENT ON COLUMN skills.category IS 'A sector, "general" or "qualification". A qualification is never added to the key skills of a draft.';
COMMENT ON COLUMN skills.aliases IS 'Other words that prove the skill. Case, accents, hyphens, plurals and -ise or -ize do not matter.';
COMMENT ON COLUMN skills.exact_terms IS 'Terms that match only as written, such as Go or SEND. List the name here if it is also an ordinary word.';

-- Skills are separated by semicolons. Each is a name and its aliases, separated by bars. "=" marks an exact term.
INSERT INTO skills (name, category, aliases, exact_terms)
SELECT
    ltrim(terms[1], '='),
    category,
    ARRAY(SELECT term FROM unnest(terms[2:]) AS term WHERE term NOT LIKE '=%'),
    ARRAY(SELECT ltrim(term, '=') FROM unnest(terms) AS term WHERE term LIKE '=%')
FROM (VALUES
('general', $$
    Communication|communicate|communicated|communicating|communicator; Written communication|written skills|writing skills;
    Verbal communication|oral communication|verbal skills; Interpersonal skills|interpersonal|people skills; Listening|active listening|listener;
    Teamwork|team work|team working|team player|part of a team|work in a team; Collaboration|collaborate|collaborated|collaborating|collaborative|collaboratively;
    Leadership|team leadership|led a team|lead a team|leading a team|leading teams; Line management|people management|staff management|team management|managed a team|managing a team|manage a team|line managed;
    Supervision|supervise|supervised|supervising|supervisory; Mentoring|mentor|mentored|mentorship; Coaching|coached; Delegation|delegating|delegated;
    Training delivery|deliver training|delivered training|delivering training|staff training|trained staff; Problem solving|problem solver|solve problems|solving problems;
    Analytical skills|analytical|analytical thinking; Critical thinking; Decision making|make decisions|making decisions; Attention to detail|eye for detail|detail oriented|detail orientated|meticulous;
    Accuracy; Time management|manage time|timekeeping; Prioritisation|prioritise|prioritised|prioritising; Organisational skills|organisational|organised|organisation skills|organising;
    Meeting deadlines|meet deadlines|tight deadlines|strict deadlines|work to deadlines|working to deadlines; Working under pressure|under pressure; Multitasking|multi tasking|multi task|multitask;
    Adaptability|adaptable|flexible approach; Using initiative|own initiative|self starter|proactive|proactively|pro active; Self-motivation|self motivated|highly motivated;
    Working independently|work independently|worked independently|unsupervised|autonomously; Resilience|resilient; Creativity|creative; Empathy|empathetic|compassion|compassionate;
    Negotiation|negotiate|negotiated|negotiating; Influencing|persuasion|persuasive; Presentation skills|presentation|public speaking|presenting; Report writing|writing reports|write reports|wrote reports|producing reports|produce reports;
    Stakeholder management|stakeholder engagement|managing stakeholders|manage stakeholders; Relationship building|build relationships|building relationships|built relationships|relationship management|build rapport|building rapport;
    Conflict resolution|conflict management; Customer service|customer care|customer support|client service; Complaint handling|handling complaints|handled complaints|complaint resolution|resolving complaints;
    Project management|managing projects|manage projects|managed projects|project managed; Programme management|program management; Change management; Risk management|managing risk;
    Strategic planning|strategic thinking; Process improvement|continuous improvement; Performance management|appraisals; Commercial awareness|commercial acumen|business acumen|commercially aware;
    Numeracy|numerate|numerical; Literacy; Computer literacy|computer literate|computer skills|IT literate|IT literacy|PC literate|=IT skills; Research|researched|researching;
    Record keeping|recordkeeping|accurate records|maintain records|maintaining records; Data entry|data input; Administration|administrative|admin; Diary management|calendar management; Minute taking|taking minutes;
    Telephone skills|telephone manner|call handling; Scheduling; Confidentiality; Data protection; GDPR; Regulatory compliance|compliance; Health and safety|=H&S; Risk assessment|assessing risk; First aid|first aider;
    Microsoft Office|MS Office|Office 365|Microsoft 365; =Excel|Microsoft Excel|MS Excel|advanced excel|excel skills|=EXCEL; Microsoft Word|MS Word|=Word; PowerPoint; =Outlook|Microsoft Outlook; SharePoint; Google Workspace|G Suite;
    Sales|selling; Business development|new business; Account management; Lead generation|prospecting; Cold calling|telesales; CRM; Salesforce; HubSpot; Marketing; Digital marketing; SEO|search engine optimisation; PPC|pay per click;
    Social media; Copywriting; Market research; Google Analytics; Bid writing|tendering; Procurement|purchasing; Contract management; Supplier management|vendor management; Supply chain; Logistics;
    Talent acquisition; Employee relations; Employment law; Onboarding; French; German; Spanish; Mandarin; Arabic; British Sign Language|BSL
$$),
('qualification', $$
    Bachelor's degree|bachelor|BSc|B.Sc|BEng|BTech|B.Tech|=BA|=B.S|=B.A|undergraduate degree|degree in|degree level; Master's degree|masters degree|MSc|M.Sc|MEng|=M.S|master of science|master of arts; PhD|Ph.D|doctorate|DPhil; MBA|M.B.A;
    GCSE; =A level|=A Level|=A levels|=A Levels; NVQ; BTEC; HNC; HND; Diploma; City and Guilds; IELTS; OET; OSCE; PLAB; MBBS|MBChB; MRCP; MRCS; MRCGP;
    NMC registration|NMC registered|NMC PIN|registered with the NMC|registration with the NMC|Nursing and Midwifery Council; GMC registration|GMC registered|registered with the GMC|General Medical Council; HCPC registration|HCPC; GPhC registration|GPhC; GDC registration|GDC;
    Social Work England registration|Social Work England; Care Certificate; DBS check|DBS; Driving licence|driving license|driver's licence|drivers licence|driver's license; QTS|qualified teacher status; PGCE; CELTA; TEFL|TESOL; NPQH; HLTA;
    ACCA; =ACA|ICAEW; CIMA; AAT; CFA; CIPFA; CIPD; CIPS; Chartered Engineer|CEng; Incorporated Engineer|IEng; RICS|MRICS; NEBOSH; IOSH; CSCS; SMSTS; 18th Edition|BS 7671|BS7671; Gas Safe;
    PRINCE2|PRINCE 2; PMP; ITIL; CISSP; CCNA; CompTIA; ISTQB; Personal licence; Forklift licence
$$),
('health', $$
    Nursing|nurse|RGN; Patient care|care for patients|caring for patients|cared for patients; Patient assessment|clinical assessment|assess patients|assessing patients|assessed patients; Triage|triaged;
    Medication administration|medicines administration|administer medication|administering medication|administered medication|administration of medication|drug administration|administered medicines|administer medicines; Medicines management|medication management;
    IV therapy|intravenous|IV medication; Cannulation; Venepuncture|venipuncture|phlebotomy; Catheterisation|catheter care; Wound care|wound management|wound dressing|tissue viability; Infection control|infection prevention;
    Aseptic technique|ANTT; Vital signs|clinical observations; NEWS2|early warning score; ECG|electrocardiogram|EKG; Basic life support|BLS|CPR; Immediate life support|=ILS; Advanced life support|=ALS|ACLS;
    Acute care|acute medicine|acute medical|acute ward; Critical care|intensive care|ICU|ITU; Emergency care|emergency department|accident and emergency|=A&E; Perioperative care|operating theatre|theatre nursing; Post-operative care|postoperative care;
    Anaesthetics|anaesthesia|anesthesia; Paediatrics|pediatrics; Neonatal care|neonatal|NICU; Midwifery|midwife; Antenatal care|antenatal; Postnatal care|postnatal; Oncology; Chemotherapy; Cardiology|cardiac care; Respiratory care;
    Renal care|dialysis|haemodialysis; Diabetes care|diabetes management; Stroke care; Orthopaedics|orthopedics; Mental health|psychiatric; Cognitive behavioural therapy; Counselling|counseling; Palliative care|end of life care;
    Pain management; Tracheostomy care|tracheostomy; Mechanical ventilation|ventilated patients; Enteral feeding|PEG feeding; Stoma care; Blood transfusion; Immunisation|vaccination; Prescribing|prescriber; Dispensing; Pharmacology;
    Discharge planning|planned discharges; Clinical governance; Clinical audit; Clinical supervision; Evidence-based practice|evidence based care; Multidisciplinary working|multidisciplinary|multi disciplinary|MDT; Patient safety; Health promotion;
    Primary care|general practice; Community nursing|district nursing; Physiotherapy|physical therapy; Occupational therapy; Rehabilitation; Radiography; MRI; Ultrasound|sonography; Haematology|hematology; Microbiology; Histology;
    Clinical trials; Good Clinical Practice; Clinical coding; Electronic patient records|electronic health records|EPR|EHR; SystmOne; =EMIS; Datix; Dental nursing; Public health; Epidemiology
$$),
('care', $$
    Personal care; Care planning|care plans; Person-centred care|person centred|person centered|patient centred; Safeguarding; Dementia care|dementia; Elderly care|older people|older adults|geriatric; Learning disabilities; Autism|autistic|=ASD;
    Moving and handling|manual handling; Hoisting|hoists; Challenging behaviour|behaviour that challenges|challenging behavior; Positive behaviour support; De-escalation|de escalate; Mental Capacity Act; Deprivation of Liberty Safeguards|=DoLS;
    Mental Health Act; CQC standards|CQC|Care Quality Commission; Domiciliary care|home care; Residential care|care home; Supported living; Continence care; Pressure area care|pressure ulcer; Falls prevention; Nutrition and hydration;
    Mobility support; Companionship; Reablement; Key working|keyworking; Case management|caseload; Advocacy; Social work; Substance misuse; Crisis intervention; Epilepsy care|epilepsy; Makaton; MAR charts|eMAR; Emotional support
$$),
('education', $$
    Teaching|teach|taught|teacher; Lesson planning|lesson plans|plan lessons|planning lessons|planned lessons; Classroom management; Behaviour management|behavior management|managing behaviour; Curriculum development|curriculum design|curriculum planning|schemes of work;
    National Curriculum; Assessment for learning|formative assessment; Summative assessment; Marking; Differentiation|adaptive teaching|differentiated; Special educational needs|=SEN|=SEND; EHCP; SEMH; English as an additional language|EAL|ESOL;
    Early years|EYFS; Key Stage 1|KS1; Key Stage 2|KS2; Key Stage 3|KS3; Key Stage 4|KS4; Key Stage 5|KS5|sixth form; Phonics; Pastoral care|pastoral; Child protection; Child development; Childcare; Ofsted inspections; Tutoring|tutored;
    Lecturing|lectured; E-learning|elearning|online learning; Moodle; Google Classroom; Parental engagement|working with parents; Pupil progress|student progress; Pedagogy|pedagogical; Mathematics|maths; Physics; Chemistry; Biology; Geography; Computer science; Physical education
$$),
('engineering', $$
    Mechanical engineering; Electrical engineering; Civil engineering; Structural engineering; Chemical engineering; Process engineering; Systems engineering; =Electronics|=electronics|electronic engineering; Mechanical design; Electrical design; Structural analysis|structural design;
    CAD|computer aided design; AutoCAD; SolidWorks; CATIA; Creo; Siemens NX; Autodesk Inventor; Revit; Civil 3D; MicroStation; Tekla; BIM|building information modelling; Finite element analysis|FEA; Computational fluid dynamics|CFD; ANSYS; MATLAB; Simulink; LabVIEW;
    Technical drawings|engineering drawings; GD&T|geometric tolerancing; PLC programming|=PLCs|programmable logic controller; SCADA; Control systems; Instrumentation; Robotics; PCB design|PCB layout; Embedded systems|embedded software|firmware; FPGA; VHDL; Verilog;
    Power systems; High voltage; HVAC; Building services; Hydraulics; Pneumatics; Thermodynamics; CNC; Machining; Welding|welder; Fabrication; Injection moulding; Additive manufacturing|3D printing; Lean manufacturing|=Lean; Six Sigma; Kaizen; 5S; FMEA|DFMEA|PFMEA;
    Root cause analysis; Statistical process control|SPC; Quality control; Quality assurance|=QA; ISO 9001|ISO9001; ISO 14001|ISO14001; Preventive maintenance|preventative maintenance|planned maintenance; Fault finding|fault diagnosis; Commissioning; Calibration;
    Non-destructive testing|NDT; HAZOP; CDM regulations|=CDM; COSHH; Geotechnical engineering|geotechnical; Drainage design; Highway design; Surveying; Quantity surveying; Cost estimating|cost estimation|estimating; NEC contracts|NEC3|NEC4; Eurocodes; Site management; Primavera; GIS|ArcGIS|QGIS; Renewable energy; Plumbing; Carpentry|joinery
$$),
('finance', $$
    Accounting|accountancy|accountant; Bookkeeping|book keeping; Management accounts|management accounting; Financial reporting|financial statements|financial reports; Statutory accounts|statutory reporting; Financial analysis; Financial modelling|financial modeling|financial models;
    Financial planning|FP&A; Budgeting|budget management|managing budgets|managed budgets|budgetary control; Forecasting|forecasts; Variance analysis; Cash flow|cashflow; Month-end close|month end; Year-end close|year end; Reconciliation|reconcile|reconciled|reconciling;
    Accounts payable|purchase ledger; Accounts receivable|sales ledger; General ledger|nominal ledger; Accruals; Prepayments; Fixed assets; Balance sheet; Profit and loss|P&L; Group consolidation|consolidated accounts; Credit control|debt collection; Invoicing|invoices; Payroll;
    VAT; Corporation tax|corporate tax; Personal tax|self assessment; PAYE; Transfer pricing; Auditing|audit|audited; Internal audit; Internal controls|financial controls; IFRS; UK GAAP|FRS 102; US GAAP; Sarbanes-Oxley|=SOX; Treasury; Cost accounting|costing; Business partnering;
    Anti-money laundering|AML; Know your customer|KYC; FCA regulation|FCA; Fraud prevention|fraud detection; Credit risk; Market risk; Operational risk; Basel III; Solvency II; Due diligence; Mergers and acquisitions|=M&A; Valuation; Investment analysis; Portfolio management; Derivatives; Fixed income;
    Underwriting; Actuarial analysis|actuarial; Claims handling; Pensions administration; Wealth management; =Sage|Sage 50|Sage 200; Xero; QuickBooks; =SAP; NetSuite; Microsoft Dynamics|Dynamics 365; Bloomberg; Pivot tables; VLOOKUP|XLOOKUP; VBA
$$),
('hospitality', $$
    Food safety|food hygiene; HACCP; Allergen awareness|allergens; Food preparation|preparing food|prepare food|prepared food; Cooking|cookery|culinary; Menu planning|menu development|menu design; Kitchen management; Pastry|patisserie; Baking; Butchery; Fine dining; À la carte;
    Banqueting; Catering; Portion control; Food costing; Stock control|stock management|inventory management|inventory control|stocktaking|stock rotation; Food and beverage|F&B; Table service|waiting tables; Silver service; Bartending|bartender; Mixology|cocktails; Barista skills|barista;
    Wine knowledge|sommelier; Cellar management; Front of house; Reception duties|front desk|receptionist; Reservations; Guest relations|guest services|guest experience; Concierge services|concierge; Housekeeping; Night audit; Revenue management; Event management|event planning;
    Restaurant management; Hotel management; Cash handling|cashing up; Point of sale|=EPOS|=POS; Opera PMS; Upselling|up selling; Rota planning|rota management|rostering; Merchandising; Cleaning
$$),
('it', $$
    Python; Java; JavaScript|=JS|ECMAScript; TypeScript; =C; C++|cpp; C#|C sharp; =Go|Golang; =Rust; =Ruby; PHP; Kotlin; =Swift; Objective-C; Scala; =R; Perl; =Dart; Elixir; Haskell; COBOL; Shell scripting|=Bash; PowerShell; SQL; T-SQL; PL/SQL; HTML|HTML5; CSS|CSS3; Sass|SCSS;
    =React|ReactJS|React.js; React Native; Angular|AngularJS; Vue|VueJS|Vue.js; Svelte; Next.js|NextJS; Node.js|NodeJS|=Node; Express.js; Redux; jQuery; Tailwind; Django; =Flask; FastAPI; Spring Boot|Spring Framework; Hibernate; .NET|dotnet; ASP.NET; Entity Framework; Ruby on Rails|=Rails; Laravel; WordPress; Flutter; Android; iOS; =Unity;
    PostgreSQL|Postgres; MySQL; SQL Server|MSSQL; Oracle; MongoDB; Redis; Elasticsearch; Apache Cassandra; DynamoDB; NoSQL; Database design; Database administration; AWS|Amazon Web Services; Azure; Google Cloud|=GCP; Cloud computing|cloud infrastructure|cloud platforms; Serverless;
    Docker; Kubernetes|K8s; =Helm; Terraform; Ansible; Infrastructure as code; CI/CD|continuous integration|continuous delivery|continuous deployment; Jenkins; GitHub Actions; GitLab; Git; Version control|source control; DevOps; Site reliability engineering|SRE; Observability; Prometheus; Grafana; Datadog; Splunk;
    Linux; Unix; Windows Server; Active Directory; VMware; Virtualisation; Computer networking|TCP/IP|network administration; DNS; Cisco; Firewalls; Cyber security|cybersecurity|information security; Penetration testing|pen testing; SIEM; ISO 27001|ISO27001; OWASP; OAuth;
    REST APIs|RESTful|=REST; GraphQL; gRPC; API design|API development; Microservices|micro services; Distributed systems; Event-driven architecture|event driven; System design|software architecture; Object-oriented programming|object oriented|object orientated|OOP; Design patterns; Algorithms; Software development|software engineering; Web development; Code review;
    Kafka; RabbitMQ; =Spark|Apache Spark|PySpark; Hadoop; =Airflow|Apache Airflow; =dbt; Snowflake; Databricks; BigQuery; Redshift; ETL|ELT; Data pipelines; Data modelling|data modeling|data models; Data warehousing|data warehouse; Data governance; Data analysis|data analytics|analysing data|analyse data; Data visualisation; Data science;
    Business intelligence; Power BI|PowerBI; Tableau; Looker; Statistics|statistical; =SAS; SPSS; Machine learning|=ML; Deep learning; Natural language processing|NLP; Computer vision; Large language models|=LLMs; TensorFlow; PyTorch; scikit-learn|sklearn; pandas; NumPy; MLOps; A/B testing;
    Unit testing|unit tests; Test automation|automated testing|automated tests; Test-driven development|TDD; Behaviour-driven development|BDD; Performance testing|load testing; Selenium; Cypress; =Playwright; =Jest; JUnit; pytest; Debugging; Troubleshooting|troubleshoot; Technical support|IT support|service desk|helpdesk|help desk; Incident management|incident response;
    Agile; Scrum; Kanban; Jira; Confluence; Business analysis; Requirements gathering|requirements analysis; Product management; UX design|user experience|UX; UI design|user interface design; User research; Web accessibility|WCAG; Figma; Photoshop; Adobe Illustrator; InDesign; Technical writing|technical documentation
$$)
) AS lists (category, entries),
    string_to_table(entries, ';') AS entry,
    string_to_array(btrim(entry, E' \n'), '|') AS terms;
