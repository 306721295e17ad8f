export const more = {
  sections: { records: 'Records', organisation: 'Organisation', help: 'Help and settings' },
  links: {
    Documents: { title: 'Documents', subtitle: 'Certificates, data sheets and policies' },
    RiskAssessments: { title: 'Risk assessments', subtitle: 'Hazards, controls and reviews' },
    Training: { title: 'Training', subtitle: 'Courses and certificates' },
    Reports: { title: 'Reports', subtitle: 'Evidence for inspectors and insurers' },
    Team: { title: 'Team', subtitle: 'People, roles and park access' },
    Parks: { title: 'Parks', subtitle: 'Details, modules and closed periods' },
    AuditLog: { title: 'Audit log', subtitle: 'Who changed what, and when' },
    Support: { title: 'Support', subtitle: 'Available 24/7, every day' },
    Sync: { title: 'Sync', subtitle: 'What’s waiting to be sent' },
    Settings: { title: 'Settings', subtitle: 'Your name, theme and alerts' },
  },
} as const;
