from . import project_project, project_task, res_users, worksheet_template
