/** Returns a CV whose current job began on the date jobStart. */
export function buildCvText(jobStart) {
  const year = Number(jobStart.slice(0, 4));
  return `Amara Okafor
Leeds | premium@example.com | 07700 900123

PROFILE
Data engineer who builds reliable batch pipelines for retail and banking teams.

EXPERIENCE
Data Engineer, Example Retail, Leeds, ${year} to present
• Cut the cost of the nightly load by 35%
• Built 40 batch jobs in Python, SQL and Airflow on AWS
• Led data modelling for the sales warehouse

Data Analyst, Sample Bank, Lagos, ${year - 5} to ${year - 1}
• Made Power BI reports for 12 branches
• Automated monthly risk reports with Python

EDUCATION
MSc Data Science, Example University, Leeds, ${year}

SKILLS
Python, SQL, Airflow, AWS, dbt, Power BI`;
}
